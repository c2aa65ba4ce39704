import pytest

from tests.support.clients import create_client_with


@pytest.mark.parametrize("name", ["apple-app-site-association", "assetlinks.json"])
def test_unconfigured_document_is_not_found(client, name):
    assert client.get(f"/.well-known/{name}").status_code == 404


def test_apple_association_lists_the_app_and_its_paths(settings):
    client = create_client_with(settings, ios_app_id="TEAM.example.portico")

    document = client.get("/.well-known/apple-app-site-association").json()

    assert document["applinks"]["details"] == [
        {
            "appIDs": ["TEAM.example.portico"],
            "components": [{"/": "/sign-in"}, {"/": "/v/*"}, {"/": "/e/*"}],
        }
    ]


def test_asset_links_name_the_package_and_its_certificates(settings):
    client = create_client_with(
        settings, android_package_name="example.portico", android_certificate_fingerprints=["AB:CD"]
    )

    [statement] = client.get("/.well-known/assetlinks.json").json()

    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "example.portico",
        "sha256_cert_fingerprints": ["AB:CD"],
    }
