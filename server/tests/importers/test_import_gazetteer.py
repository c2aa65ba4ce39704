import pytest
from sqlalchemy import text

from dev.seed.gazetteer import seed_gazetteer
from portico.importers.run import STEPS
from tests.support.places import search_labels, search_places, search_regions

BLOCKING_LOCK_COUNT = text(
    "SELECT count(*) FROM pg_locks JOIN pg_class ON pg_class.oid = relation"
    " WHERE pid = pg_backend_pid() AND mode = 'AccessExclusiveLock'"
)


def test_import_keeps_latin_alternate_names_only(run_import, client):
    run_import()

    assert [search_labels(client, name) for name in ("Efrog", "QQY")] == [["York"], []]


def test_region_omits_the_council_title(run_import, client):
    run_import()

    assert search_regions(client, "Haxby") == ["York, England"]


@pytest.mark.parametrize(
    ("name", "expected"), [("Cologne", True), ("Cornwall", False), ("Haxby", False)]
)
def test_foreign_name_is_outside_uk_unless_it_has_a_namesake(run_import, client, name, expected):
    run_import()

    assert search_places(client, name)["outsideUk"] is expected


@pytest.mark.parametrize(
    ("postcode", "expected"),
    [
        pytest.param("YO1 7HH", (53.962, -1.082), id="transformed from the national grid"),
        pytest.param("BT9 5AB", (54.58, -5.94), id="median of several rows"),
    ],
)
def test_import_locates_postcode(run_import, client, postcode, expected):
    run_import()

    [item] = search_places(client, postcode)["items"]
    assert (item["lat"], item["lng"]) == pytest.approx(expected, abs=0.001)


def test_import_replaces_the_demo_gazetteer(run_import, session, client):
    seed_gazetteer(session)
    session.commit()

    run_import()

    assert search_labels(client, "Cardiff") + search_labels(client, "B1 1BB") == []


def test_demo_seed_keeps_the_imported_gazetteer(run_import, session, client):
    run_import()

    seed_gazetteer(session)
    session.commit()

    assert search_labels(client, "Haxby") == ["Haxby"]


def evaluate_before_commit(monkeypatch, run_import, function):
    """Return `function(context)`, called as the last step of an import."""
    results = []

    def run_step(context):
        results.append(function(context))
        return []

    monkeypatch.setitem(STEPS, "Evaluating", run_step)
    run_import()
    return results[0]


def test_import_holds_no_lock_that_blocks_readers(run_import, monkeypatch):
    lock_count = evaluate_before_commit(
        monkeypatch, run_import, lambda context: context.session.scalar(BLOCKING_LOCK_COUNT)
    )

    assert lock_count == 0


def test_concurrent_import_is_refused(run_import, monkeypatch):
    result = evaluate_before_commit(monkeypatch, run_import, lambda _: run_import())

    assert result.stderr == "Another import is running on this database: wait for it to end.\n"
