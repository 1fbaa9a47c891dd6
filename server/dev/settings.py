"""The server settings for development. Only DATABASE_URL comes from the environment."""

from pathlib import Path

from dev.databases import get_database_url
from earshot.settings import Settings


def build_development_settings() -> Settings:
    return Settings(
        database_url=get_database_url(),
        jwt_secret="development-secret-of-32-characters",
        upload_directory=Path(__file__).parents[2] / ".development-data" / "uploads",
        mail_from="Earshot <hello@example.com>",
        smtp_host="localhost",
        smtp_port=25,
    )
