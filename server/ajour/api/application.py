from functools import partial

import socketio
from fastapi import FastAPI
from starlette.types import Lifespan

from ajour.api.body_limit import JsonBodyLimitMiddleware
from ajour.api.cache_control import NoStoreMiddleware
from ajour.api.errors import register_error_handlers
from ajour.api.routes import ROUTERS
from ajour.api.sockets.client_events import register_event_handler
from ajour.api.sockets.connections import register_connection_handlers
from ajour.core.services import Services
from ajour.schemas.base import ErrorResponse


def build_api(services: Services, lifespan: Lifespan[FastAPI]) -> FastAPI:
    app = FastAPI(
        title="Ajour",
        version="1.0.0",
        lifespan=lifespan,
        # The interactive pages load scripts from a hosted service.
        docs_url=None,
        redoc_url=None,
        # A route function's name becomes the name of the app's generated call.
        generate_unique_id_function=lambda route: route.name,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
    )
    app.state.services = services
    app.add_middleware(JsonBodyLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)

    socket_server = services.publisher.socket_server
    register_connection_handlers(socket_server, services)
    register_event_handler(socket_server, services)
    # In front of the router, whose frames an open socket would otherwise keep in memory.
    app.add_middleware(partial(socketio.ASGIApp, socket_server))
    return app
