from fastapi import APIRouter

from ajour.api.dependencies import AppServices
from ajour.core.readiness import check_readiness

router = APIRouter(tags=["health"])


@router.get("/health")
async def get_health() -> dict[str, str]:
    """Succeed while the process is running."""
    return {"status": "ok"}


@router.get("/ready")
async def get_readiness(services: AppServices) -> dict[str, str]:
    """Succeed while the process can use the database, the media store and Redis."""
    await check_readiness(services)
    return {"status": "ok"}
