import asyncio
from datetime import date, time
from io import BytesIO
from zipfile import ZipFile

import openpyxl
import pytest
from typer.testing import CliRunner

from serba.backoffice.catalogue_cli import cli
from serba.backoffice.models import AuditEntry
from serba.dramas.models import Episode, Title
from serba.promos.models import Promo
from serba.restaurants.models import MenuItem, Restaurant

PROMO_HEADER = "code,valid_date,title,discount_pct,max_discount,services\n"
WARUNG_FILE = (
    "restaurant_code,restaurant_name,cuisine,address,latitude,longitude,dish_code,section,dish_name,price\n"
    "R1,Warung,noodles,Jl. Sabang,-6.18,106.82,D1,Makanan,Mie Ayam,20000"
)
UNCHANGED_SUMMARY = "Restaurants: 0 created, 0 updated, 2 unchanged. Dishes: 0 created, 0 updated, 3 unchanged."


@pytest.fixture
def run_command(resources):
    environment = {"DATABASE_URL": resources.settings.database_url}
    return lambda *arguments: asyncio.to_thread(CliRunner().invoke, cli, list(map(str, arguments)), env=environment)


@pytest.mark.parametrize("stem", ["restaurants", "restaurants-indonesian-excel"])
async def test_restaurants_are_imported_with_menus(import_sample, select_rows, stem):
    await import_sample("restaurants", stem)

    assert await select_rows(
        Restaurant.code, Restaurant.name, Restaurant.cuisine, Restaurant.lat, Restaurant.closes_at
    ) == [
        ("R1", "Kafé Sabang", "indonesian", -6.1852, time(21, 30)),
        ("R2", "=1+1", "chicken", -6.19, time(0)),
    ]
    assert await select_rows(MenuItem.code, MenuItem.name, MenuItem.price, MenuItem.available, MenuItem.sort_order) == [
        ("101", "Nasi Goreng", 25_000, True, 1),
        ("102", "Es Teh", 6_000, False, 2),
        ("A", "<b>x</b>", 1_250_000, True, 1),
    ]


async def test_imported_dish_is_searchable(import_sample, payee):
    await import_sample("restaurants")

    response = await payee.get("/restaurants", lat=-6.18, lng=106.82, query="es teh")

    assert [restaurant["name"] for restaurant in response.json()["items"]] == ["Kafé Sabang"]


@pytest.mark.parametrize("kind", ["restaurants", "promos", "titles"])
async def test_repeated_import_changes_nothing(import_sample, kind):
    await import_sample(kind)

    summary = await import_sample(kind)

    assert summary.count("0 created, 0 updated") == summary.count("created")


async def test_simultaneous_imports_create_no_duplicates(import_sample):
    summaries = await asyncio.gather(import_sample("restaurants"), import_sample("restaurants"))

    assert UNCHANGED_SUMMARY in summaries


async def test_omitted_columns_keep_their_values(import_sample, import_content, select_rows):
    await import_sample("restaurants")

    await import_content("restaurants", "restaurant_code,dish_code,price\nR1,102,7000")

    assert (await select_rows(MenuItem.code, MenuItem.price, MenuItem.available))[1] == ("102", 7_000, False)


async def test_unknown_column_is_reported(import_sample, import_content):
    await import_sample("restaurants")

    summary = await import_content("restaurants", "restaurant_code,dish_code,prise\nR1,102,7000")

    assert summary.endswith("Ignored columns: prise.")


async def test_titles_are_imported_with_episodes(import_sample, select_rows):
    await import_sample("titles")

    assert await select_rows(Episode.no, Episode.duration_s, Episode.hls_url) == [
        (1, 1500, "https://video.serba.test/senja/1.m3u8"),
        (2, 1450, "https://video.serba.test/senja/2.m3u8"),
    ]


async def test_xlsx_with_cover_sheet_and_typed_cells_is_imported(import_content, select_rows):
    workbook = openpyxl.Workbook()
    sheet = workbook.create_sheet()
    sheet.append(PROMO_HEADER.strip().split(","))
    sheet.append(["hemat", date(2027, 1, 15), "Hemat", 0.2, 15000.0, "Ojek; Kurir"])
    sheet["D2"].number_format = "0%"
    workbook.save(output := BytesIO())

    await import_content("promos", output.getvalue(), "promo.XLSX")

    assert await select_rows(Promo.code, Promo.valid_date, Promo.discount_pct, Promo.services) == [
        ("HEMAT", date(2027, 1, 15), 20, ["courier", "ride"])
    ]


def create_workbook(*sheets):
    workbook = openpyxl.Workbook()
    for rows in sheets:
        sheet = workbook.create_sheet()
        for row in rows:
            sheet.append(row)
    workbook.save(output := BytesIO())
    return output.getvalue()


def store_formula_result(content, formula, result):
    """Add the result that Excel would store, which openpyxl cannot write."""
    with ZipFile(BytesIO(content)) as source, ZipFile(output := BytesIO(), "w") as target:
        for name in source.namelist():
            xml = source.read(name).decode()
            target.writestr(name, xml.replace(f"<f>{formula}</f><v />", f"<f>{formula}</f><v>{result}</v>"))
    return output.getvalue()


async def test_xlsx_with_two_tables_is_rejected(list_problems):
    header = ["slug", "name", "synopsis"]
    content = create_workbook([header, ["senja", "Senja", "Kisah"]], [header, ["orbit", "Orbit", "Misi"]])

    [problem] = await list_problems("titles", content, "titles.xlsx")

    assert "2 sheets have a header row" in problem.message


async def test_xlsx_formula_without_result_is_rejected(list_problems):
    content = create_workbook([["slug", "name", "synopsis"], ["senja", "Senja", "=B2"]])

    [problem] = await list_problems("titles", content, "titles.xlsx")

    assert str(problem).startswith("Row 2, column synopsis: The cell's formula has an error or no result")


async def test_xlsx_formula_is_imported_as_its_result(import_content, select_rows):
    content = create_workbook([["slug", "name", "synopsis"], ["senja", "Senja", "Kisah"], ["orbit", "=1+1", "Misi"]])

    await import_content("titles", store_formula_result(content, "1+1", "2"), "titles.xlsx")

    assert sorted(await select_rows(Title.name)) == [("2",), ("Senja",)]


async def test_xlsx_escaped_carriage_return_is_decoded(import_content, select_rows):
    content = create_workbook([["slug", "name", "synopsis"], ["senja", "Senja", "Awal._x000D_\nAkhir."]])

    await import_content("titles", content, "titles.xlsx")

    assert await select_rows(Title.synopsis) == [("Awal.\nAkhir.",)]


async def test_xlsx_with_corrupt_compressed_data_is_rejected(list_problems):
    content = bytearray(create_workbook())
    member_name = b"xl/workbook.xml"
    content[content.index(member_name) + len(member_name)] = 0xFF

    [problem] = await list_problems("titles", bytes(content), "titles.xlsx")

    assert "damaged" in problem.message


async def test_every_invalid_row_and_column_is_named(list_problems):
    rows = "A,15/01/2027,Ok,20,1000,ride\n\nB,15/01/2027,,120,1000,ride\nC,besok,Ok,20,1000,taxi\n"

    problems = await list_problems("promos", f"Promo Januari\n{PROMO_HEADER}{rows}")

    assert [(problem.row_number, problem.column) for problem in problems] == [
        (5, "discount_pct"),
        (5, "title"),
        (6, "valid_date"),
        (6, "services"),
    ]


async def test_problem_in_later_batch_saves_nothing(list_problems, select_rows):
    rows = "".join(f"P{index},15/01/2027,Ok,20,1000,ride\n" for index in range(600))

    await list_problems("promos", f"{PROMO_HEADER}{rows}LAST,15/01/2027,,20,1000,ride")

    assert await select_rows(Promo.code) == []


async def test_conflicting_rows_are_refused(list_problems):
    rows = "A,15/01/2027,Ok,20,1000,ride\na,15/01/2027,Ok,30,1000,ride"

    [problem] = await list_problems("promos", PROMO_HEADER + rows)

    assert str(problem) == "Row 3, column discount_pct: Row 2 gives the same record another value."


@pytest.mark.parametrize(
    ("file_name", "content", "expected_text"),
    [
        pytest.param("a.csv", "", "No header row", id="empty"),
        pytest.param("a.csv", PROMO_HEADER, "no rows", id="header only"),
        pytest.param("a.csv", "Kafé".encode("cp1252"), "CSV UTF-8", id="encoding"),
        pytest.param("a.csv", f"{PROMO_HEADER}A,15/01/2027,Ok,20,1,000,ride", "no header", id="shifted row"),
        pytest.param("a.csv", f'{PROMO_HEADER}A,15/01/2027,"Ok,20,1000,ride', "quotation mark", id="open quote"),
        pytest.param("a.csv", PROMO_HEADER + "A\n" * 50_001, "more than 50,000 rows", id="rows"),
        pytest.param("a.csv", bytes(10 * 1024 * 1024 + 1), "larger than 10 MB", id="size"),
        pytest.param("a.xlsx", "text", "damaged", id="damaged"),
        pytest.param("a.xls", "text", "XLSX or CSV", id="suffix"),
    ],
)
async def test_unusable_file_is_refused(list_problems, file_name, content, expected_text):
    [problem] = await list_problems("promos", content, file_name)

    assert expected_text in problem.message


@pytest.mark.parametrize(("options", "expected_count"), [((), 3), (("--dry-run",), 0)])
async def test_command_saves_unless_dry_run(run_command, sample_directory, select_rows, options, expected_count):
    result = await run_command("import", "promos", sample_directory / "promos.csv", *options)

    assert "Promos: 3 created" in result.output
    assert len(await select_rows(Promo.code)) == expected_count


async def test_command_fails_on_rejected_file(run_command, sample_directory):
    result = await run_command("import", "promos", sample_directory / "titles.csv")

    assert (result.exit_code, "No header row names code and valid_date" in result.output) == (1, True)


@pytest.mark.parametrize(("options", "expected_entries"), [((), [("promos", "import")]), (("--dry-run",), [])])
async def test_command_is_audited_unless_dry_run(run_command, sample_directory, select_rows, options, expected_entries):
    await run_command("import", "promos", sample_directory / "promos.csv", *options)

    assert await select_rows(AuditEntry.view_slug, AuditEntry.action_name) == expected_entries


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig"])
async def test_byte_order_mark_is_optional(import_content, select_rows, encoding):
    await import_content("promos", f"{PROMO_HEADER}KAFE20,15/01/2027,Kafé “Hemat”,20,1000,food".encode(encoding))

    assert await select_rows(Promo.title) == [("Kafé “Hemat”",)]


async def test_new_restaurant_gets_search_text(import_content, select_rows):
    await import_content("restaurants", WARUNG_FILE)

    assert await select_rows(Restaurant.search_text, Restaurant.dish_names) == [(" warung\n mi ayam", ["Mie Ayam"])]


async def test_renamed_dish_updates_search_text(import_content, select_rows):
    await import_content("restaurants", WARUNG_FILE)

    await import_content("restaurants", "restaurant_code,dish_code,dish_name\nR1,D1,Soto")

    assert await select_rows(Restaurant.search_text, Restaurant.dish_names) == [(" warung\n soto", ["Soto"])]
