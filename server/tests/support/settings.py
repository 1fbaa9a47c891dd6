from earshot.settings import Settings
from tests.support.accounts import JWT_SECRET


def build_test_settings(database_url, upload_directory):
    return Settings(
        database_url=database_url,
        jwt_secret=JWT_SECRET,
        upload_directory=upload_directory,
        mail_from="Earshot <hello@example.com>",
        smtp_host="127.0.0.1",
        smtp_port=2525,
    )
