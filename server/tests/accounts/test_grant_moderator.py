import pytest
from sqlmodel import select
from typer.testing import CliRunner

from portico.accounts.models import User
from portico.cli import app


@pytest.fixture
def grant_moderator(settings, context):
    runner = CliRunner(env={"DATABASE_URL": settings.database_url})
    return lambda email: runner.invoke(app, ["grant-moderator", email])


def list_accounts(session):
    return session.exec(select(User.email, User.is_moderator)).all()


def test_grant_moderator_creates_missing_account(grant_moderator, session):
    grant_moderator("ann@example.com")

    assert list_accounts(session) == [("ann@example.com", True)]


def test_grant_moderator_finds_account_by_normalized_address(grant_moderator, session):
    session.add(User(email="ann@example.com"))
    session.commit()

    grant_moderator(" Ann@Example.COM ")

    assert list_accounts(session) == [("ann@example.com", True)]


def test_grant_moderator_rejects_invalid_address(grant_moderator, session):
    assert grant_moderator("ann").exit_code == 2
    assert list_accounts(session) == []
