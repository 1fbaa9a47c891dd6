import pytest
from uvicorn.config import STARTUP_FAILURE

from earshot.settings import Settings, load_settings


def load_invalid_settings():
    """Return the exit status."""
    with pytest.raises(SystemExit) as error:
        load_settings(Settings)
    return error.value.code


def test_missing_variable_is_named(monkeypatch, capsys):
    monkeypatch.delenv("SMTP_HOST", raising=False)

    load_invalid_settings()

    assert "SMTP_HOST" in capsys.readouterr().err


def test_short_jwt_secret_is_refused_without_its_value(monkeypatch, capsys):
    monkeypatch.setenv("JWT_SECRET", "hunter2")

    load_invalid_settings()

    message = capsys.readouterr().err
    assert "JWT_SECRET" in message
    assert "hunter2" not in message


def test_exit_status_stops_uvicorn_from_restarting_the_worker(monkeypatch):
    monkeypatch.delenv("SMTP_HOST", raising=False)

    assert load_invalid_settings() == STARTUP_FAILURE


def test_sender_without_an_address_is_refused(monkeypatch, capsys):
    monkeypatch.setenv("MAIL_FROM", "Earshot")

    load_invalid_settings()

    assert "MAIL_FROM" in capsys.readouterr().err
