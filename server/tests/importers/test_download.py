import json
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread

import pytest

from portico.importers.context import DatasetError
from portico.importers.download import create_download_client, download_dataset
from portico.importers.publishers import PUBLICATIONS
from tests.support.datasets import MUSEUM, WIKIDATA_HEADER, format_museums

PUBLICATIONS_BY_NAME = {publication.file_name: publication for publication in PUBLICATIONS}
MUSEUMS_CSV = format_museums().encode()
OVERPASS_TIMEOUT = json.dumps({"elements": [], "remark": "runtime error: Query timed out"}).encode()
WIKIDATA_TIMEOUT = WIKIDATA_HEADER + b"Mill,52,-1,,SPARQL-QUERY: queryStr=SELECT\n"


class QueuedResponseHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.rfile.read(int(self.headers.get("Content-Length", 0)))
        self.server.request_headers.append(self.headers)
        status_code, headers, body = self.server.responses.pop(0)
        self.send_response(status_code)
        for name, value in ({"Content-Length": len(body)} | headers).items():
            self.send_header(name, value)
        self.end_headers()
        self.wfile.write(body)

    def do_POST(self):
        self.do_GET()


@pytest.fixture
def server():
    with HTTPServer(("127.0.0.1", 0), QueuedResponseHandler) as server:
        server.request_headers = []
        Thread(target=server.serve_forever, args=(0.01,)).start()
        yield server
        server.shutdown()


@pytest.fixture
def download_file(server, tmp_path):
    """Return a function that downloads from `server`, and returns the retry delays."""

    def run_download(file_name, *responses):
        server.responses = list(responses)
        url = f"http://127.0.0.1:{server.server_port}/"
        delays = []
        with create_download_client("ops@portico.example") as client:
            publication = PUBLICATIONS_BY_NAME[file_name]._replace(url=url)
            download_dataset(client, publication, tmp_path, sleep=delays.append)
        return delays

    return run_download


def read_files(directory):
    return {path.name: path.read_bytes() for path in directory.iterdir()}


@pytest.mark.parametrize("file_name", PUBLICATIONS_BY_NAME)
def test_valid_download_is_stored_after_a_redirect(download_file, dataset_directory, file_name):
    expected = read_files(dataset_directory)
    (dataset_directory / file_name).unlink()

    download_file(file_name, (307, {"Location": "/file"}, b""), (200, {}, expected[file_name]))

    assert read_files(dataset_directory) == expected


def test_user_agent_names_the_contact(download_file, server):
    download_file("mapping_museums.csv", (200, {}, MUSEUMS_CSV))

    assert "(ops@portico.example)" in server.request_headers[0]["User-Agent"]


@pytest.mark.parametrize(
    ("headers", "expected"),
    [({"Retry-After": "9"}, 9), ({"Retry-After": "Wed, 13 Jan 2027 10:01:00 GMT"}, 60), ({}, 30)],
)
def test_rate_limited_request_is_retried_after_a_delay(download_file, headers, expected):
    delays = download_file("mapping_museums.csv", (429, headers, b""), (200, {}, MUSEUMS_CSV))

    assert delays == [expected]


@pytest.mark.parametrize(
    ("file_name", "responses", "expected"),
    [
        ("osm_venues.json", [(200, {}, OVERPASS_TIMEOUT)], "Query timed out"),
        ("osm_venues.json", [(504, {}, b"")] * 3, "HTTP status 504"),
        ("wikidata_museums.csv", [(200, {}, WIKIDATA_TIMEOUT)], "timed out"),
        ("wikidata_museums.csv", [(403, {}, b"")], "HTTP status 403"),
        ("wikidata_museums.csv", [(429, {"Retry-After": "3600"}, b"")], "retry in 3600 s"),
        ("mapping_museums.csv", [(200, {"Content-Length": 9999}, MUSEUMS_CSV)], "ProtocolError"),
        ("mapping_museums.csv", [(200, {}, format_museums([MUSEUM]).encode())], "had 3 before"),
        ("codepo_gb.zip", [(200, {}, b"<html>Maintenance</html>")], "not an archive"),
    ],
)
def test_failed_download_changes_no_file(
    download_file, dataset_directory, file_name, responses, expected
):
    expected_files = read_files(dataset_directory)

    with pytest.raises(DatasetError, match=expected):
        download_file(file_name, *responses)

    assert read_files(dataset_directory) == expected_files
