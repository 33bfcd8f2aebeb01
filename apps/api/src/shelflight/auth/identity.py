"""Verification of the identity tokens that Apple and Google issue."""

import logging
from collections.abc import Mapping
from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol

import jwt

from shelflight.core.errors import UnauthorizedError, UnavailableError
from shelflight.core.settings import Settings

logger = logging.getLogger(__name__)

APPLE_KEYS_URL = "https://appleid.apple.com/auth/keys"
GOOGLE_KEYS_URL = "https://www.googleapis.com/oauth2/v3/certs"
KEY_CACHE_SECONDS = 3600
KEY_FETCH_TIMEOUT_SECONDS = 5
# A token with an unknown key id refetches the keys, at most once in this interval.
KEY_REFRESH_COOLDOWN_SECONDS = 30
CLOCK_SKEW_SECONDS = 30


class IdentityProvider(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


@dataclass(frozen=True)
class VerifiedIdentity:
    auth_subject: str
    name: str | None


class IdentityVerifier(Protocol):
    def verify_token(self, provider: IdentityProvider, identity_token: str) -> VerifiedIdentity:
        """Return the identity of `identity_token`, or raise InvalidIdentityTokenError."""
        ...


class InvalidIdentityTokenError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("invalid_identity_token", "Sign-in failed, try again")


@dataclass(frozen=True)
class ProviderConfig:
    key_client: jwt.PyJWKClient
    issuers: tuple[str, ...]
    audience: str | None


@dataclass(frozen=True)
class JwksIdentityVerifier:
    configs: Mapping[IdentityProvider, ProviderConfig]

    def verify_token(self, provider: IdentityProvider, identity_token: str) -> VerifiedIdentity:
        config = self.configs[provider]
        if config.audience is None:
            logger.warning("Sign-in refused: %s_CLIENT_ID is not set", provider.upper())
            raise InvalidIdentityTokenError
        try:
            claims = jwt.decode(
                identity_token,
                _fetch_signing_key(config.key_client, identity_token),
                algorithms=["RS256"],
                audience=config.audience,
                issuer=config.issuers,
                leeway=CLOCK_SKEW_SECONDS,
                options={"require": ["exp", "iss", "aud", "sub"]},
            )
        except jwt.PyJWTError as error:
            raise InvalidIdentityTokenError from error
        return VerifiedIdentity(f"{provider}:{claims['sub']}", claims.get("given_name"))


def _fetch_signing_key(key_client: jwt.PyJWKClient, identity_token: str) -> jwt.PyJWK:
    key_id = jwt.get_unverified_header(identity_token).get("kid", "")
    try:
        return key_client.get_signing_key(key_id)
    # PyJWT lets a reset connection (OSError) and a body that is not JSON (ValueError) propagate.
    except (jwt.PyJWKClientConnectionError, jwt.PyJWKSetError, OSError, ValueError) as error:
        logger.error("Cannot fetch signing keys from %s: %s", key_client.uri, error)
        raise UnavailableError(
            "identity_provider_unavailable", "Sign-in is unavailable right now. Try again soon."
        ) from error


def create_identity_verifier(settings: Settings) -> JwksIdentityVerifier:
    return JwksIdentityVerifier(
        {
            IdentityProvider.APPLE: ProviderConfig(
                key_client=_create_key_client(APPLE_KEYS_URL),
                issuers=("https://appleid.apple.com",),
                audience=settings.apple_client_id,
            ),
            IdentityProvider.GOOGLE: ProviderConfig(
                key_client=_create_key_client(GOOGLE_KEYS_URL),
                issuers=("https://accounts.google.com", "accounts.google.com"),
                audience=settings.google_client_id,
            ),
        }
    )


def _create_key_client(keys_url: str) -> jwt.PyJWKClient:
    return jwt.PyJWKClient(
        keys_url,
        lifespan=KEY_CACHE_SECONDS,
        timeout=KEY_FETCH_TIMEOUT_SECONDS,
        cooldown_duration=KEY_REFRESH_COOLDOWN_SECONDS,
    )
