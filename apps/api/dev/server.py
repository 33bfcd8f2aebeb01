from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.identity import DevIdentityVerifier
from dev.settings import DevSettings
from shelflight.app import create_app


def create_dev_app() -> FastAPI:
    app = create_app(DevSettings(), DevIdentityVerifier())
    # The browser preview has another origin. Phones need no CORS.
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"]
    )
    return app
