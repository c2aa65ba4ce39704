"""The development entry: the production app and worker, with fake senders handed in."""

from ipaddress import ip_address
from typing import Any

from fastapi import FastAPI, Request
from fastapi.middleware.cors import CORSMiddleware

from dev.fakes import DeliveryLog, FakeMailSender, FakePushSender
from dev.settings import DevSettings
from portico.core.context import Context, create_context
from portico.core.errors import ForbiddenError
from portico.core.settings import Settings
from portico.main import create_app
from portico.push.live_sender import LivePushSender


def create_dev_context(settings: Settings) -> Context:
    log = DeliveryLog(settings)
    return create_context(
        settings,
        mail_sender=FakeMailSender(log),
        push_sender=FakePushSender(log, LivePushSender(settings)),
    )


def create_dev_app(settings: DevSettings | None = None) -> FastAPI:
    settings = settings or DevSettings()
    log = DeliveryLog(settings)
    app = create_app(create_dev_context(settings))
    app.add_middleware(
        CORSMiddleware,
        allow_origins=[
            f"http://{host}:{settings.preview_port}" for host in ("localhost", "127.0.0.1")
        ],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )

    @app.get("/dev/deliveries", include_in_schema=False)
    def list_deliveries(request: Request) -> dict[str, list[dict[str, Any]]]:
        if request.client is None or not ip_address(request.client.host).is_loopback:
            raise ForbiddenError("/dev/deliveries answers loopback callers only")
        return {"emails": log.list_deliveries("emails"), "pushes": log.list_deliveries("pushes")}

    return app
