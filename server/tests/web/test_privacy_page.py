def test_contact_defaults_to_the_public_host(client):
    assert 'href="mailto:privacy@portico.example"' in client.get("/privacy").text


def test_page_names_the_configured_contact(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "contact_email", "data@example.org")

    assert 'href="mailto:data@example.org"' in client.get("/privacy").text
