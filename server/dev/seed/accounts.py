from sqlmodel import Session

from dev.seed.demo_files import read_demo_records
from portico.accounts.models import User
from portico.accounts.passwords import hash_password


def seed_accounts(session: Session) -> dict[str, User]:
    """Return the demo users by e-mail address."""
    users = {
        record["email"]: User(
            email=record["email"],
            password_hash=hash_password(record["password"]),
            is_moderator=record["role"] == "moderator",
        )
        for record in read_demo_records("accounts.json")
    }
    session.add_all(users.values())
    session.flush()
    return users
