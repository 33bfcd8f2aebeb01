"""Fixtures for tests of the production server as a process, which sees only committed rows."""

import pytest
from sqlalchemy.orm import Session

from dev.database import create_temporary_database
from dev.settings import DevSettings
from shelflight.core.commands import open_connection
from tests.support.server_process import ServerProcess


@pytest.fixture(scope="module")
def system_database_url():
    with create_temporary_database(DevSettings().database_url) as database_url:
        yield database_url


@pytest.fixture(scope="module")
def server(system_database_url, tmp_path_factory):
    server = ServerProcess(system_database_url, tmp_path_factory.mktemp("server"))
    try:
        server.start()
        yield server
    finally:
        server.kill()
        server.client.close()


@pytest.fixture
def client(server):
    return server.client


@pytest.fixture
def session(system_database_url):
    with open_connection(system_database_url) as connection:
        yield Session(connection, expire_on_commit=False)


@pytest.fixture
def member(member, session):
    session.commit()
    return member


@pytest.fixture
def curator(curator, session):
    session.commit()
    return curator


@pytest.fixture
def product(product, session):
    session.commit()
    return product
