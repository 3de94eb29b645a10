"""The files with which iOS and Android verify that the app may open fixed addresses."""

from typing import Any

from fastapi import APIRouter

from sheaf.api.dependencies import RuntimeDependency

router = APIRouter(prefix="/.well-known", include_in_schema=False)


@router.get("/apple-app-site-association")
async def get_apple_association(runtime: RuntimeDependency) -> dict[str, Any]:
    app_id = runtime.settings.ios_app_id
    details = [{"appIDs": [app_id], "components": [{"/": "/d/*"}]}] if app_id else []
    return {"applinks": {"details": details}}


@router.get("/assetlinks.json")
async def get_android_asset_links(runtime: RuntimeDependency) -> list[dict[str, Any]]:
    settings = runtime.settings
    if not (settings.android_package_name and settings.android_certificate_fingerprint):
        return []
    target = {
        "namespace": "android_app",
        "package_name": settings.android_package_name,
        "sha256_cert_fingerprints": [settings.android_certificate_fingerprint],
    }
    return [{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}]
