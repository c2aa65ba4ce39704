"""Indexes that only moderation's queries need."""

from sqlalchemy import Index, text
from sqlmodel import col

from portico.events.models import Event
from portico.venues.models import VenuePhoto

# Every image request checks whether the image's row is hidden.
Index("ix_events_image_id", col(Event.image_id))
Index("ix_venue_photos_image_id", col(VenuePhoto.image_id))

Index("ix_events_hidden", col(Event.id), postgresql_where=text("visibility = 'hidden'"))
