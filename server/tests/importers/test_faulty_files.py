import pytest
from sqlmodel import select

from portico.places.models import Postcode
from tests.support.datasets import (
    CODE_POINT_CSV,
    MUSEUM,
    build_archive,
    build_boundary,
    format_museums,
)

FILE_NAMES = [
    "uk_boundary.json.gz",
    "geonames_gb.zip",
    "geonames_cities15000.zip",
    "codepo_gb.zip",
    "ni_postcodes.csv",
    "mapping_museums.csv",
    "osm_venues.json",
    "wikidata_museums.csv",
]
FAULTS = {
    "missing": lambda path: path.unlink(),
    "truncated": lambda path: path.write_bytes(path.read_bytes()[:-25]),
    "wrong": lambda path: path.write_text("<html>Not found</html>"),
}
MUSEUM_FILES_BY_CAUSE = {
    "not UTF-8": format_museums().encode("cp1252"),
    "converts it to a duration": format_museums().replace("9999:9999", "10165:39:00").encode(),
    "line 2: Latitude 5.3961": format_museums().replace("53.961", "5.3961").encode(),
    "lacks the columns ['Size']": format_museums().replace("Size", "Area").encode(),
    "two different rows": format_museums().replace("mm.2", "mm.1").encode(),
    "no usable record": format_museums([]).encode(),
}
FILES_BY_CAUSE = {
    **{cause: ("mapping_museums.csv", content) for cause, content in MUSEUM_FILES_BY_CAUSE.items()},
    "excludes Belfast": ("uk_boundary.json.gz", build_boundary(west_lng=-5)),
    "has no GB.txt": ("geonames_gb.zip", build_archive("FR.txt", "")),
    "more than once": ("codepo_gb.zip", build_archive("Data/CSV/yo.csv", CODE_POINT_CSV * 2)),
    "Data/CSV/yo.csv": ("codepo_gb.zip", build_archive("Data/CSV/yo.csv", "YO1 7HH,10\n")),
}


@pytest.mark.parametrize("fault", FAULTS)
@pytest.mark.parametrize("file_name", FILE_NAMES)
def test_faulty_file_is_named_in_one_line(run_import, dataset_directory, file_name, fault):
    FAULTS[fault](dataset_directory / file_name)

    result = run_import()

    [line] = result.output.splitlines()
    assert line.startswith(f"{dataset_directory / file_name}: ")
    assert result.exit_code == 1


@pytest.mark.parametrize("cause", FILES_BY_CAUSE)
def test_error_names_the_cause(run_import, dataset_directory, cause):
    file_name, content = FILES_BY_CAUSE[cause]
    (dataset_directory / file_name).write_bytes(content)

    assert cause in run_import().stderr


def test_failed_import_rolls_back_earlier_steps(run_import, dataset_directory, session):
    run_import()
    (dataset_directory / "ni_postcodes.csv").write_text("postcode,lat,lon\nBT1 1AA,54.6,-5.9\n")
    (dataset_directory / "mapping_museums.csv").unlink()

    run_import()

    assert set(session.exec(select(Postcode.code))) == {"BT9 5AB", "YO1 7HH"}


@pytest.mark.parametrize(("arguments", "expected_exit_code"), [([], 1), (["--allow-shrink"], 0)])
def test_shrunken_file_needs_allow_shrink(
    run_import, dataset_directory, arguments, expected_exit_code
):
    run_import()
    (dataset_directory / "mapping_museums.csv").write_bytes(format_museums([MUSEUM]).encode())

    assert run_import(*arguments).exit_code == expected_exit_code
