def test_page_links_to_the_app(client):
    assert 'href="portico://sign-in?token=a-b_c"' in client.get("/sign-in?token=a-b_c").text


def test_token_is_encoded_in_the_link(client):
    response = client.get("/sign-in", params={"token": '"><script>&'})

    assert 'href="portico://sign-in?token=%22%3E%3Cscript%3E%26"' in response.text


def test_headers_keep_the_token_private(client):
    headers = client.get("/sign-in?token=abc").headers

    assert (headers["Cache-Control"], headers["Referrer-Policy"]) == ("no-store", "no-referrer")
    assert headers["Content-Security-Policy"].startswith("default-src 'none';")


def test_missing_token_is_explained(client):
    response = client.get("/sign-in")

    assert response.status_code == 400
    assert "This link is incomplete" in response.text
