"""Compares a claimant's e-mail domain with a venue's website."""

from pydantic import HttpUrl, ValidationError

# Anyone can have a page or a mailbox under these domains, so a match is no evidence.
SHARED_DOMAINS = (
    *("aol.com", "blogspot.co.uk", "blogspot.com", "btck.co.uk", "btconnect.com"),
    *("btinternet.com", "facebook.com", "github.io", "gmail.com", "godaddysites.com"),
    *("google.com", "hotmail.com", "icloud.com", "instagram.com", "jimdo.com", "linktr.ee"),
    *("live.com", "ntlworld.com", "outlook.com", "plus.com", "sky.com", "squarespace.com"),
    *("talktalk.net", "tiscali.co.uk", "tumblr.com", "twitter.com", "virgin.net"),
    *("virginmedia.com", "webs.com", "weebly.com", "wix.com", "wixsite.com", "wordpress.com"),
    *("x.com", "yahoo.co.uk", "yahoo.com"),
)
PUBLIC_SUFFIXES = {"ac.uk", "co.uk", "gov.scot", "gov.uk", "gov.wales", "org.uk", "uk.com"}


def parse_domain(url: str) -> str | None:
    """Return the lower-case ASCII host of `url`, without "www."."""
    try:
        host = HttpUrl(url).host or ""
    except ValidationError:
        return None
    return host.removeprefix("www.").removesuffix(".")


def is_within_domain(domain: str, parent_domain: str) -> bool:
    return domain == parent_domain or domain.endswith(f".{parent_domain}")


def does_email_match_website(email: str, website: str | None) -> bool:
    """Return whether the two domains are equal, or one is a subdomain of the other."""
    email_domain = parse_domain(f"https://{email.rpartition('@')[2]}")
    website_domain = parse_domain(website or "")
    if not email_domain or not website_domain:
        return False
    parent_domain, domain = sorted((email_domain, website_domain), key=len)
    is_shared = parent_domain in PUBLIC_SUFFIXES or any(
        is_within_domain(domain, shared_domain) for shared_domain in SHARED_DOMAINS
    )
    return is_within_domain(domain, parent_domain) and not is_shared
