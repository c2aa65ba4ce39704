from uuid import uuid4

from portico.claims.models import Claim
from portico.venues.models import VenuePhoto
from tests.support.factories import insert_row


def create_claim(session, venue, user, **overrides):
    values = {"role": "Curator", "work_email": "curator@museum.example"} | overrides
    return insert_row(session, Claim(venue_id=venue.id, user_id=user.id, **values))


def create_photo(session, venue, **overrides):
    values = {"image_id": uuid4(), "sort_index": 0} | overrides
    return insert_row(session, VenuePhoto(venue_id=venue.id, **values))


def post_correction(client, kind, venue=None, **values):
    venue_values = {"venueId": str(venue.id)} if venue else {}
    body = {"id": str(uuid4()), "kind": kind} | venue_values | values
    return client.post("/corrections", json=body)


def apply_correction(moderator_client, kind, venue=None, **values):
    correction_id = post_correction(moderator_client, kind, venue, **values).json()["id"]
    return moderator_client.post(
        f"/moderation/corrections/{correction_id}/apply"
    ).raise_for_status()


def merge_venues(moderator_client, duplicate, survivor):
    apply_correction(moderator_client, "duplicate", duplicate, duplicateOfVenueId=str(survivor.id))


def post_visibility(client, action, target_type, row):
    body = {"targetType": target_type, "targetId": str(row.id)}
    return client.post(f"/moderation/{action}", json=body)


def list_items(client, path, **options):
    return client.get(path, **options).json()["items"]
