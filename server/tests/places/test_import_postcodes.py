import zipfile

import pytest
from sqlalchemy import delete, select

from earshot.places.models import Postcode
from tests.support.commands import run_command

GB_LINES = [
    "GB\tLS1\tLeeds\tEngland\tENG\tWest Yorkshire\t\t\t\t53.7965\t-1.5478\t4",
    "GB\tLS11\tBeeston\tEngland\tENG\tWest Yorkshire\t\t\t\t53.7755\t-1.5582\t",
    "GB\tLS11\tHolbeck\tEngland\tENG\tWest Yorkshire\t\t\t\t53.7836\t-1.5679\t3",
    "GB\tLS14\tSeacroft\tEngland\tENG\tWest Yorkshire\t\t\t\t53.8222\t-1.4599\t4",
]
GB_TEXT = "\n".join(GB_LINES) + "\n"
GB_CODES = ["LS1", "LS11", "LS14"]


@pytest.fixture
async def import_file(database, database_url):
    yield lambda path: run_command(database_url, "import-postcodes", str(path))
    async with database.begin_transaction() as session:
        await session.execute(delete(Postcode).where(Postcode.country_code == "GB"))


@pytest.fixture
def import_text(import_file, tmp_path):
    def write_and_import(text):
        (tmp_path / "GB.txt").write_bytes(text.encode())
        return import_file(tmp_path / "GB.txt")

    return write_and_import


async def list_gb_codes(session):
    return sorted(await session.scalars(select(Postcode.code).filter_by(country_code="GB")))


@pytest.mark.parametrize(
    ("query", "expected_codes"),
    [
        ("ls14ab", ["LS1"]),
        ("LS1 4AB", ["LS1"]),
        ("ls1 4", ["LS1", "LS14"]),
        ("ls11", ["LS11"]),
        ("ZZ9 9ZZ", []),
    ],
)
async def test_imported_postcode_is_found_as_typed(client, import_text, query, expected_codes):
    await import_text(GB_TEXT)

    places = (await client.get("/places", params={"query": query})).json()["items"]

    assert [place["postcode"] for place in places] == expected_codes


async def test_import_reads_a_zip_download_and_skips_its_readme(session, import_file, tmp_path):
    with zipfile.ZipFile(tmp_path / "GB.zip", "w") as archive:
        archive.writestr("readme.txt", "Readme for GeoNames Postal Code files")
        archive.writestr("GB.txt", GB_TEXT)

    await import_file(tmp_path / "GB.zip")

    assert await list_gb_codes(session) == GB_CODES


@pytest.mark.parametrize("line_ending", ["\r\n", "\r"])
async def test_import_ignores_a_bom_and_the_line_ending(session, import_text, line_ending):
    await import_text("\ufeff" + line_ending.join(GB_LINES) + line_ending * 2)

    assert await list_gb_codes(session) == GB_CODES


async def test_repeated_import_updates_existing_rows(session, import_text):
    await import_text(GB_TEXT)

    await import_text(GB_LINES[0].replace("Leeds", "Leeds Centre"))

    assert await list_gb_codes(session) == GB_CODES
    assert (await session.get(Postcode, ("ls1", "GB"))).place_name == "Leeds Centre"


@pytest.mark.parametrize(
    ("malformed_line", "expected_message"),
    [
        ("GB,LS2,Leeds", "line 5: expected 12 tab-separated columns, got 1"),
        (GB_LINES[0].replace("53.7965", "95"), "line 5: latitude='95' is invalid"),
    ],
)
async def test_malformed_row_is_named_and_nothing_is_imported(
    session, import_text, malformed_line, expected_message
):
    result = await import_text(GB_TEXT + malformed_line)

    assert (result.exit_code, await list_gb_codes(session)) == (1, [])
    assert expected_message in result.output


async def test_truncated_zip_is_refused(import_file, tmp_path):
    (tmp_path / "GB.zip").write_bytes(b"PK\x03\x04")

    assert "invalid ZIP archive" in (await import_file(tmp_path / "GB.zip")).output


async def test_empty_file_is_refused(import_text):
    assert "no postcode rows" in (await import_text("\n")).output
