from uuid import uuid4

from portico.areas.models import Area
from portico.feed.models import FeedItem, FeedItemKind, FeedReason
from portico.messages.models import Message
from portico.saves.models import Save
from tests.support.factories import YORK, create_user, get_latitude_north_of_york, insert_row


def create_follower(session, venue, **overrides):
    user = create_user(session, **overrides)
    insert_row(session, Save(user_id=user.id, venue_id=venue.id))
    return user


def create_area(session, user, label="York", *, distance_miles=0.0, radius_miles=5):
    lat = get_latitude_north_of_york(distance_miles)
    area = Area(user_id=user.id, label=label, lat=lat, lng=YORK.lng, radius_miles=radius_miles)
    return insert_row(session, area)


def create_message_item(session, user, venue, text="Hello", **overrides):
    message = insert_row(session, Message(venue_id=venue.id, text=text))
    item = FeedItem(
        user_id=user.id,
        kind=FeedItemKind.MESSAGE,
        ref_id=message.id,
        venue_id=venue.id,
        reason=FeedReason.SAVED_VENUE,
        **overrides,
    )
    return insert_row(session, item)


def build_message_body(**overrides):
    return {"id": str(uuid4()), "text": "The boat hall reopens."} | overrides


def build_event_body(**overrides):
    # The dates are also in the future for the fault tests, whose processes use the real clock.
    dates = {"startDate": "2099-01-20", "endDate": "2099-01-27"}
    return {"id": str(uuid4()), "title": "Block Printing", **dates} | overrides
