import re

from portico.accounts.passwords import hash_password
from tests.support.factories import create_user

EMAIL = "ann@example.com"
PASSWORD = "correct horse battery"


def create_password_user(session, password=PASSWORD):
    return create_user(session, email=EMAIL, password_hash=hash_password(password))


def post_password(client, email=EMAIL, password=PASSWORD):
    return client.post("/auth/password", json={"email": email, "password": password})


def request_link(client, email=EMAIL):
    return client.post("/auth/magic-link", json={"email": email})


def get_last_link_token(client):
    text = client.get("/dev/deliveries").json()["emails"][-1]["text"]
    return re.search(r"https://portico\.example/sign-in\?token=(\S+)", text)[1]


def request_link_token(client, email=EMAIL):
    request_link(client, email)
    return get_last_link_token(client)


def verify_link(client, token):
    return client.post("/auth/magic-link/verify", json={"token": token})
