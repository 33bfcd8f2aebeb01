import pytest

from tests.support.routes import get_error


def update_and_fetch_user(client, account, **fields):
    client.patch("/me", json=fields, headers=account.headers).raise_for_status()
    return client.get("/me", headers=account.headers).json()


def test_display_name_is_saved_trimmed(client, member):
    assert update_and_fetch_user(client, member, displayName=" Zoë ")["displayName"] == "Zoë"


def test_default_exclusions_are_saved_without_repeats(client, member):
    user = update_and_fetch_user(client, member, defaultExclusions=["soy", "egg", "soy"])

    assert user["defaultExclusions"] == ["soy", "egg"]


def test_changing_the_name_keeps_the_exclusions(client, member):
    update_and_fetch_user(client, member, defaultExclusions=["soy"])

    assert update_and_fetch_user(client, member, displayName="Zoë")["defaultExclusions"] == ["soy"]


def test_empty_list_clears_the_exclusions(client, member):
    update_and_fetch_user(client, member, defaultExclusions=["soy"])

    assert update_and_fetch_user(client, member, defaultExclusions=[])["defaultExclusions"] == []


@pytest.mark.parametrize(
    "body",
    [
        {"displayName": " M "},
        {"displayName": "M" * 41},
        {"defaultExclusions": ["nuts"]},
        {"role": "curator"},
    ],
)
def test_invalid_update_is_refused(client, member, body):
    response = client.patch("/me", json=body, headers=member.headers)

    assert get_error(response) == (422, "invalid_input")
