from urllib.parse import urlsplit

from pydantic import HttpUrl, ValidationError

# Without a path, a URL on one of these hosts says nothing about a venue.
SHARED_HOSTS = {
    *("archive.org", "en.wikipedia.org", "facebook.com", "instagram.com", "m.facebook.com"),
    *("sites.google.com", "twitter.com", "web.archive.org", "wordpress.com", "x.com"),
}


def get_host(url: str | None) -> str:
    return (urlsplit(url or "").hostname or "").removeprefix("www.")


def normalize_website(text: str) -> str | None:
    """Return the first of the semicolon-separated URLs in `text`, if it is an http(s) URL."""
    first_url = text.partition(";")[0].strip()
    try:
        url = HttpUrl(first_url if ":" in first_url else f"https://{first_url}")
    except ValidationError:
        return None
    host = get_host(str(url))
    if "." not in host or url.username or (host in SHARED_HOSTS and url.path == "/"):
        return None
    return str(url)
