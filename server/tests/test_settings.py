import pytest

from earshot.settings import Settings, load_settings


def test_missing_variable_is_named(monkeypatch):
    monkeypatch.delenv("SMTP_HOST", raising=False)

    with pytest.raises(SystemExit, match="SMTP_HOST"):
        load_settings(Settings)


def test_short_jwt_secret_is_refused_without_its_value(monkeypatch):
    monkeypatch.setenv("JWT_SECRET", "hunter2")

    with pytest.raises(SystemExit, match="JWT_SECRET") as error:
        load_settings(Settings)
    assert "hunter2" not in str(error.value)
