from pydantic.alias_generators import to_snake
from sqlmodel import Session

from dev.seed.demo_files import DemoImages, read_demo_records
from portico.accounts.models import User
from portico.hours.models import HoursSource
from portico.hours.rules import OpeningRules
from portico.hours.service import set_opening_rules
from portico.venues.models import Venue, VenueOwner, VenuePhoto


def seed_venues(session: Session, images: DemoImages, users: dict[str, User]) -> None:
    for record in read_demo_records("venues.json"):
        venue = Venue.model_validate({to_snake(key): value for key, value in record.items()})
        session.add(venue)
        session.flush()

        owner_email = record["ownerEmail"]
        if owner_email:
            session.add(VenueOwner(venue_id=venue.id, user_id=users[owner_email].id))
        for sort_index, file_name in enumerate(record["photos"]):
            image_id = images.save_image(file_name)
            session.add(VenuePhoto(venue_id=venue.id, image_id=image_id, sort_index=sort_index))
        if record["openingRules"]:
            set_opening_rules(
                session,
                venue_id=venue.id,
                rules=OpeningRules.model_validate(record["openingRules"]),
                source=HoursSource.OWNER if owner_email else HoursSource.MODERATOR,
            )
