from uuid import uuid4

import pytest
from typer.testing import CliRunner

from shelflight.__main__ import app as cli_app
from tests.support.accounts import create_account
from tests.support.photos import upload_photo
from tests.support.requests import create_request

DELETE_ALL_UNATTACHED = "media delete-unattached --min-age-hours 0"


@pytest.fixture
def run_command(server):
    return lambda command: CliRunner().invoke(cli_app, command, env=server.environment)


def has_photo_file(server, key):
    return (server.media_directory / f"{key}.jpg").exists()


def test_find_prints_the_id_of_a_matching_account(session, run_command):
    account = create_account(session, "Wilhelmina")
    session.commit()

    assert str(account.id) in run_command("users find helm").output


def test_grant_curator_applies_to_an_open_session(client, member, run_command):
    run_command(f"users grant-curator {member.id}")

    assert client.get("/curator/requests", headers=member.headers).status_code == 200


def test_revoke_curator_applies_to_an_open_session(client, curator, run_command):
    run_command(f"users revoke-curator {curator.id}")

    assert client.get("/curator/requests", headers=curator.headers).status_code == 403


def test_grant_curator_fails_for_an_unknown_account(run_command):
    assert run_command(f"users grant-curator {uuid4()}").exit_code == 1


def test_cleanup_deletes_an_unattached_upload(server, client, member, run_command):
    key = upload_photo(client, member)

    run_command(DELETE_ALL_UNATTACHED)

    assert not has_photo_file(server, key)


def test_cleanup_keeps_a_recent_upload(server, client, member, run_command):
    key = upload_photo(client, member)

    result = run_command("media delete-unattached")

    assert (result.exit_code, has_photo_file(server, key)) == (0, True)


def test_cleanup_keeps_the_photo_of_a_request(server, client, member, run_command):
    [key] = create_request(client, member)["photoKeys"]

    result = run_command(DELETE_ALL_UNATTACHED)

    assert (result.exit_code, has_photo_file(server, key)) == (0, True)


def test_cleanup_deletes_the_file_of_an_interrupted_write(server, run_command):
    server.media_directory.mkdir(exist_ok=True)
    partial_path = server.media_directory / f"{uuid4()}.partial"
    partial_path.write_bytes(b"\xff\xd8")

    run_command(DELETE_ALL_UNATTACHED)

    assert not partial_path.exists()
