"""Server configuration, read from environment variables."""

import sys
from pathlib import Path
from typing import Annotated, Literal, TypeVar

from pydantic import Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

# Uvicorn restarts a worker that exits with any other status, without end.
STARTUP_FAILURE_EXIT_STATUS = 3


class DatabaseSettings(BaseSettings):
    """The subset of the settings that the command line needs."""

    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: Annotated[str, Field(pattern=r"^postgres(ql)?://", repr=False)]


class Settings(DatabaseSettings):
    jwt_secret: Annotated[SecretStr, Field(min_length=32)]
    upload_directory: Path
    mail_from: Annotated[str, Field(pattern=r".+@.+")]
    smtp_host: str
    smtp_port: Annotated[int, Field(ge=1, le=65535)]
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")


SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with the name (never the value) of each invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        print(f"Invalid environment variables. {'; '.join(problems)}", file=sys.stderr)
        raise SystemExit(STARTUP_FAILURE_EXIT_STATUS) from None
