"""The development entry: the production application with stand-in gateways and the routes under /dev."""

import os
from dataclasses import replace
from pathlib import Path
from typing import Any

import structlog
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic_settings import PydanticBaseSettingsSource
from sqlalchemy import make_url

from ajour.config import Settings
from ajour.core.services import Services
from ajour.gateways.integrations.gateway import IntegrationGateway
from ajour.main import build_app, build_services
from dev.databases import SERVER_DIRECTORY, get_database_url
from dev.gateways import ConsoleGateway
from dev.integrations import StandIns, build_stand_in_addresses
from dev.routes import build_dev_router

# `python -m dev serve` passes its own address in this variable, because a reloading server runs in a child process.
SERVER_URL_VARIABLE = "DEV_SERVER_URL"


class DevSettings(Settings):
    """Ignores the environment, so that a production variable in the shell never reaches development or tests."""

    @classmethod
    def settings_customise_sources(cls, *_args: Any, **sources: Any) -> tuple[PydanticBaseSettingsSource, ...]:
        return (sources["init_settings"],)


def get_media_directory(database_url: str) -> Path:
    return SERVER_DIRECTORY / "var" / str(make_url(database_url).database)


def build_dev_services(database_url: str, media_directory: Path, gateway: ConsoleGateway) -> Services:
    # The default formatter takes seconds to print the local variables of every frame, and blocks the event loop.
    structlog.dev.ConsoleRenderer.get_active().exception_formatter = structlog.dev.plain_traceback
    settings = DevSettings(
        database_url=database_url,
        media_directory=media_directory,
        secret_key="development-only-secret-key-0123456789",
    )
    return replace(build_services(settings), sms_gateway=gateway, mail_gateway=gateway)


def create_dev_app() -> FastAPI:
    database_url = get_database_url()
    gateway = ConsoleGateway()
    services = build_dev_services(database_url, get_media_directory(database_url), gateway)
    if server_url := os.environ.get(SERVER_URL_VARIABLE):
        services = replace(services, integration_gateway=IntegrationGateway(build_stand_in_addresses(server_url)))
    app = build_app(services)
    app.include_router(StandIns(services.get_time).router)
    app.include_router(build_dev_router(gateway), include_in_schema=False)
    # The browser preview is served from another port.
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1):\d+",
        allow_methods=["*"],
        allow_headers=["*"],
    )
    return app
