from pathlib import Path

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.identity import CURATOR_TOKEN, MEMBER_TOKEN, build_dev_identity
from dev.seed_catalog import seed_catalog
from dev.seed_requests import seed_requests
from dev.seed_reviews import seed_reviews
from shelflight.auth.service import get_or_create_user
from shelflight.models.product import Product
from shelflight.models.user import UserRole


def seed_database(session: Session, media_directory: Path) -> None:
    """Create the test logins. Sample data goes only into an empty catalog, never a real one."""
    get_or_create_user(session, build_dev_identity(CURATOR_TOKEN)).role = UserRole.CURATOR
    member = get_or_create_user(session, build_dev_identity(MEMBER_TOKEN))
    if session.scalar(select(Product.id).limit(1)) is None:
        seed_catalog(session)
        seed_reviews(session, reporter=member)
        seed_requests(session, member, media_directory)
