"""The production verifier, against locally generated keys on a loopback JWKS server."""

import json
import time
from functools import partial
from http.server import HTTPServer, SimpleHTTPRequestHandler
from threading import Thread

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from jwt.algorithms import RSAAlgorithm

from shelflight.auth import identity
from shelflight.auth.identity import IdentityProvider, InvalidIdentityTokenError, VerifiedIdentity
from shelflight.core.errors import UnavailableError
from shelflight.core.settings import Settings

APPLE, GOOGLE = IdentityProvider.APPLE, IdentityProvider.GOOGLE
APPLE_CLAIMS = {"iss": "https://appleid.apple.com", "aud": "apple-client", "sub": "123"}
PRIVATE_KEYS = {key_id: rsa.generate_private_key(65537, 2048) for key_id in ("old", "new")}


def sign_token(key_id="old", key=None, algorithm="RS256", **claim_overrides):
    claims = APPLE_CLAIMS | {"exp": time.time() + 600} | claim_overrides
    claims = {name: value for name, value in claims.items() if value is not None}
    signing_key = jwt.Key.load(key or PRIVATE_KEYS[key_id], algorithm)
    return jwt.encode(claims, signing_key, algorithm, {"kid": key_id})


def publish_key(keys_path, key_id):
    key = RSAAlgorithm.to_jwk(PRIVATE_KEYS[key_id].public_key(), as_dict=True)
    keys_path.write_text(json.dumps({"keys": [key | {"kid": key_id, "alg": "RS256"}]}))


def create_verifier(**client_ids):
    return identity.create_identity_verifier(Settings(database_url="postgresql://", **client_ids))


@pytest.fixture
def keys_path(tmp_path, monkeypatch):
    """The file that is served as both providers' key set."""
    server = HTTPServer(("127.0.0.1", 0), partial(SimpleHTTPRequestHandler, directory=tmp_path))
    Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
    keys_url = f"http://127.0.0.1:{server.server_port}/keys.json"
    monkeypatch.setattr(identity, "APPLE_KEYS_URL", keys_url)
    monkeypatch.setattr(identity, "GOOGLE_KEYS_URL", keys_url)
    monkeypatch.setattr(identity, "KEY_REFRESH_COOLDOWN_SECONDS", 0)
    publish_key(tmp_path / "keys.json", "old")
    yield tmp_path / "keys.json"
    server.shutdown()
    server.server_close()


@pytest.fixture
def verifier(keys_path):
    return create_verifier(apple_client_id="apple-client", google_client_id="google-client")


def test_apple_token_is_accepted(verifier):
    assert verifier.verify_token(APPLE, sign_token()) == VerifiedIdentity("apple:123", None)


@pytest.mark.parametrize("issuer", ["https://accounts.google.com", "accounts.google.com"])
def test_google_token_is_accepted_with_either_issuer(verifier, issuer):
    token = sign_token(iss=issuer, aud="google-client", given_name="Maya")

    assert verifier.verify_token(GOOGLE, token) == VerifiedIdentity("google:123", "Maya")


@pytest.mark.parametrize(
    "overrides",
    [
        pytest.param({"aud": "google-client"}, id="wrong audience"),
        pytest.param({"iss": "https://accounts.google.com"}, id="wrong issuer"),
        pytest.param({"exp": 1_000_000}, id="expired"),
        pytest.param({"exp": None}, id="no expiry"),
        pytest.param({"sub": None}, id="no subject"),
        pytest.param({"algorithm": "RS512"}, id="other RSA algorithm"),
        pytest.param({"algorithm": "HS256", "key": "s" * 32}, id="symmetric algorithm"),
        pytest.param({"key": PRIVATE_KEYS["new"]}, id="wrong signature"),
        pytest.param({"key_id": "new"}, id="unpublished key"),
    ],
)
def test_invalid_token_is_refused(verifier, overrides):
    with pytest.raises(InvalidIdentityTokenError):
        verifier.verify_token(APPLE, sign_token(**overrides))


def test_unsigned_token_is_refused(verifier):
    token = jwt.encode(APPLE_CLAIMS | {"exp": time.time() + 600}, None, "none", {"kid": "old"})

    with pytest.raises(InvalidIdentityTokenError):
        verifier.verify_token(APPLE, token)


def test_test_login_is_refused(verifier):
    with pytest.raises(InvalidIdentityTokenError):
        verifier.verify_token(APPLE, "dev-curator")


@pytest.mark.parametrize("audience", ["apple-client", None])
def test_every_token_is_refused_without_a_configured_audience(keys_path, audience):
    with pytest.raises(InvalidIdentityTokenError):
        create_verifier(apple_client_id=None).verify_token(APPLE, sign_token(aud=audience))


def test_rotated_key_is_fetched(verifier, keys_path):
    verifier.verify_token(APPLE, sign_token("old"))
    publish_key(keys_path, "new")

    assert verifier.verify_token(APPLE, sign_token("new")).auth_subject == "apple:123"


def test_cached_key_is_used_while_the_provider_is_down(verifier, keys_path):
    verifier.verify_token(APPLE, sign_token())
    keys_path.unlink()

    assert verifier.verify_token(APPLE, sign_token()).auth_subject == "apple:123"


def test_unreachable_keys_are_an_outage(verifier, keys_path):
    keys_path.unlink()

    with pytest.raises(UnavailableError):
        verifier.verify_token(APPLE, sign_token())


@pytest.mark.parametrize("body", ["<html>Maintenance</html>", '{"keys": []}'])
def test_unusable_key_set_is_an_outage(verifier, keys_path, body):
    keys_path.write_text(body)

    with pytest.raises(UnavailableError):
        verifier.verify_token(APPLE, sign_token())
