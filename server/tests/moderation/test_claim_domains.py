import pytest

from portico.claims.domains import does_email_match_website


@pytest.mark.parametrize(
    ("email", "website", "expected"),
    [
        ("info@keels.org.uk", "https://WWW.Keels.org.uk/visit", True),
        ("info@mail.keels.org.uk", "http://keels.org.uk", True),
        ("info@york.ac.uk", "https://gallery.york.ac.uk", True),
        ("info@tŷ.example", "https://tŷ.example", True),
        ("info@notkeels.org.uk", "https://keels.org.uk", False),
        ("info@keels.org.uk.example", "https://keels.org.uk", False),
        ("info@keels.org", "https://keels.org.uk", False),
        ("info@keels.org.uk", "https://other.example/keels.org.uk", False),
        ("info@wordpress.com", "https://keels.wordpress.com", False),
        ("info@btinternet.com", "https://www.btinternet.com/~keels", False),
        ("info@gov.uk", "https://york.gov.uk", False),
        ("info@keels.org.uk", None, False),
    ],
)
def test_email_matches_only_the_domain_of_the_website(email, website, expected):
    assert does_email_match_website(email, website) is expected
