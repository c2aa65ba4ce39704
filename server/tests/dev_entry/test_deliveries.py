from uuid import uuid4

from portico.main import create_app
from portico.push.sender import PushPayload
from tests.support.accounts import request_link
from tests.support.clients import create_client_at


def test_deliveries_list_sent_mail(client):
    request_link(client)

    [mail] = client.get("/dev/deliveries").json()["emails"]
    assert mail["to"] == "ann@example.com"


def test_deliveries_list_sent_pushes(client, context):
    payload = PushPayload(title="Title", body="Body", venue_id=uuid4(), event_id=None, link=None)

    context.push_sender.send(["device"], payload)

    [push] = client.get("/dev/deliveries").json()["pushes"]
    assert (push["tokens"], push["payload"]["title"]) == (["device"], "Title")


def test_deliveries_refuse_a_remote_caller(app):
    client = create_client_at(app, "192.0.2.1")

    assert (
        client.get("/dev/deliveries", headers={"X-Forwarded-For": "127.0.0.1"}).status_code == 403
    )


def test_deliveries_exist_only_in_the_dev_entry(context):
    client = create_client_at(create_app(context), "127.0.0.1")

    assert client.get("/dev/deliveries").status_code == 404
