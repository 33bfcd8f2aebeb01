"""Test logins, which stand in for Apple and Google."""

from shelflight.auth.identity import IdentityProvider, InvalidIdentityTokenError, VerifiedIdentity

MEMBER_TOKEN = "dev-member"
CURATOR_TOKEN = "dev-curator"
DISPLAY_NAMES_BY_TOKEN = {MEMBER_TOKEN: "Alex", f"{MEMBER_TOKEN}-2": "Sam", CURATOR_TOKEN: "Casey"}


def build_dev_identity(token: str) -> VerifiedIdentity:
    return VerifiedIdentity(auth_subject=token, name=DISPLAY_NAMES_BY_TOKEN.get(token))


class DevIdentityVerifier:
    """Accepts the named tokens, and `dev-member-<suffix>` as a separate member for each suffix."""

    def verify_token(self, provider: IdentityProvider, identity_token: str) -> VerifiedIdentity:
        is_named = identity_token in DISPLAY_NAMES_BY_TOKEN
        if not (is_named or identity_token.startswith(f"{MEMBER_TOKEN}-")):
            raise InvalidIdentityTokenError
        return build_dev_identity(identity_token)
