import pytest
from fastapi.testclient import TestClient
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings
from sqlalchemy.orm import sessionmaker

from dev.database import create_temporary_database
from dev.identity import DevIdentityVerifier
from dev.settings import DevSettings
from shelflight.app import create_app
from shelflight.core.database import create_database_engine
from shelflight.core.settings import Settings
from shelflight.models.user import UserRole
from tests.support.accounts import create_account
from tests.support.products import create_product

hypothesis_settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    max_examples=50,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database(DevSettings().database_url) as database_url:
        yield database_url


@pytest.fixture
def isolated_database_url():
    """A migrated database of the test's own, for tests that commit."""
    with create_temporary_database(DevSettings().database_url) as database_url:
        yield database_url


@pytest.fixture(scope="session")
def engine(database_url):
    engine = create_database_engine(database_url)
    yield engine
    engine.dispose()


@pytest.fixture
def session_factory(engine):
    """Creates sessions inside one transaction, which is rolled back after the test."""
    with engine.connect() as connection, connection.begin() as transaction:
        yield sessionmaker(connection, join_transaction_mode="create_savepoint")
        transaction.rollback()


@pytest.fixture
def session(session_factory):
    with session_factory() as session:
        yield session


@pytest.fixture
def settings(database_url, tmp_path):
    return Settings(
        database_url=database_url,
        media_directory=tmp_path / "media",
        public_base_url="https://shelflight.test",
    )


@pytest.fixture
def app(settings, session_factory):
    app = create_app(settings, DevIdentityVerifier())
    app.state.session_factory = session_factory
    return app


@pytest.fixture
def client(app):
    with TestClient(app) as client:
        yield client


@pytest.fixture
def member(session):
    return create_account(session, "Maya")


@pytest.fixture
def other_member(session):
    return create_account(session, "Jonas")


@pytest.fixture
def curator(session):
    return create_account(session, "Casey", role=UserRole.CURATOR)


@pytest.fixture
def product(session):
    return create_product(session)
