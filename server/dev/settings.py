"""The server settings for development, with optional DATABASE_URL and UPLOAD_DIRECTORY."""

import os
from pathlib import Path

from dev.databases import get_database_url
from earshot.settings import Settings

DEFAULT_UPLOAD_DIRECTORY = Path(__file__).parents[2] / ".development-data" / "uploads"


def build_development_settings() -> Settings:
    return Settings(
        database_url=get_database_url(),
        jwt_secret="development-secret-of-32-characters",
        upload_directory=os.environ.get("UPLOAD_DIRECTORY") or DEFAULT_UPLOAD_DIRECTORY,
        mail_from="Earshot <hello@example.com>",
        smtp_host="localhost",
        smtp_port=25,
    )
