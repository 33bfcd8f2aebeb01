from concurrent.futures import ThreadPoolExecutor
from tempfile import TemporaryDirectory
from threading import Event

import pytest
from sqlalchemy import select

from dev.database import migrate_database
from shelflight.core.commands import open_command_session
from shelflight.models.photo import Photo
from tests.support.accounts import create_account
from tests.support.photos import build_image, post_upload
from tests.support.postgres_cluster import PostgresCluster
from tests.support.routes import get_error
from tests.support.server_process import wait_until

WRITER_COUNT = 8


@pytest.fixture(scope="module")
def cluster():
    with TemporaryDirectory() as directory:
        cluster = PostgresCluster(directory)
        cluster.start()
        yield cluster
        cluster.crash()


@pytest.fixture(scope="module")
def system_database_url(cluster):
    migrate_database(cluster.url)
    return cluster.url


@pytest.fixture(scope="module")
def responses(server, cluster):
    """The responses to writers that run before, during and after a crash of PostgreSQL."""
    with open_command_session(cluster.url) as session:
        accounts = [create_account(session) for _ in range(WRITER_COUNT)]
    responses = []
    stop_event = Event()

    def write_until_stopped(account):
        while not stop_event.wait(0.02):
            responses.append(post_upload(server.client, account, build_image()))

    def wait_for_responses():
        expected_count = len(responses) + 3 * WRITER_COUNT
        wait_until(lambda: len(responses) >= expected_count)

    with ThreadPoolExecutor(WRITER_COUNT) as executor:
        writers = [executor.submit(write_until_stopped, account) for account in accounts]
        try:
            wait_for_responses()
            cluster.crash()
            wait_for_responses()
            cluster.start()
            wait_for_responses()
        finally:
            stop_event.set()
    for writer in writers:
        writer.result()
    return responses


def test_every_failure_during_the_outage_is_503(responses):
    errors = {get_error(response) for response in responses if response.is_error}

    assert errors == {(503, "service_unavailable")}


def test_server_recovers_without_a_restart(responses):
    assert responses[-1].status_code == 201


def test_no_acknowledged_write_is_lost(responses, session):
    acknowledged_keys = {response.json()["key"] for response in responses if response.is_success}

    assert acknowledged_keys <= {str(key) for key in session.scalars(select(Photo.key))}
