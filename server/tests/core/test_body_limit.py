from tests.support.clients import get_error

JSON_HEADERS = {"Content-Type": "application/json"}


def build_body(byte_count):
    return b'{"text": "Lovely"}'.ljust(byte_count)


def test_body_at_the_limit_is_accepted(client):
    response = client.post("/feedback", content=build_body(131_072), headers=JSON_HEADERS)

    assert response.status_code == 201


def test_body_over_the_limit_is_refused(client):
    response = client.post("/feedback", content=build_body(131_073), headers=JSON_HEADERS)

    assert get_error(response) == (413, "too_large")


def test_chunked_body_over_the_limit_is_refused(client):
    response = client.post("/feedback", content=iter([build_body(131_073)]), headers=JSON_HEADERS)

    assert get_error(response) == (413, "too_large")


def test_multipart_body_has_no_higher_limit_outside_the_upload_routes(client):
    response = client.post("/feedback", files={"file": bytes(131_073)})

    assert get_error(response) == (413, "too_large")
