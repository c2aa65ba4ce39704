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


def test_upload_of_5_mb_reaches_validation(client):
    response = client.post("/feedback", files={"file": bytes(5 * 1024 * 1024)})

    assert get_error(response) == (422, "invalid_request")


def test_upload_of_6_mb_is_refused(client):
    response = client.post("/feedback", files={"file": bytes(6 * 1024 * 1024)})

    assert get_error(response) == (413, "too_large")
