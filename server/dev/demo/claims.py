"""Seeds venue claims in every state, with drawn proof documents."""

from pathlib import Path
from typing import NamedTuple

from PIL import Image, ImageDraw
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.content import build_demo_id
from dev.demo.dates import build_instant
from dev.demo.profiles import Profiles
from earshot.core.file_storage import FileStorage
from earshot.venues.models import ClaimState, VenueClaim

# Older than the retention period, so an approved claim has no proof file.
APPROVAL_DAY_OFFSET = -110


class RecentClaim(NamedTuple):
    venue_name: str
    claimant_name: str
    day_offset: int
    proof_extension: str
    rejection_reason: str | None = None

    @property
    def proof_key(self) -> str:
        file_id = build_demo_id(f"{self.venue_name}/{self.claimant_name}")
        return f"proofs/{file_id}.{self.proof_extension}"


RECENT_CLAIMS = [
    RecentClaim(
        "Sundial Garden",
        "Rafa Ortega",
        -4,
        "png",
        "This permit has expired. Please send the current one.",
    ),
    RecentClaim("Larch Street Chapel", "Edith Calloway", -3, "png"),
    RecentClaim("Blue Moth Tavern", "Rafa Ortega", -2, "pdf"),
    RecentClaim("Blue Moth Tavern", "Gus Tanner", -1, "png"),
]


def seed_claims(session: AsyncSession, profiles: Profiles) -> None:
    session.add_all(
        VenueClaim(
            venue_id=venue.id,
            user_id=venue.claimed_by,
            state=ClaimState.APPROVED,
            created_at=build_instant(APPROVAL_DAY_OFFSET - 1),
            decided_at=build_instant(APPROVAL_DAY_OFFSET),
        )
        for venue in profiles.venues.values()
        if venue.verified
    )
    session.add_all(
        VenueClaim(
            venue_id=profiles.venues[claim.venue_name].id,
            user_id=profiles.users[claim.claimant_name].id,
            proof_key=claim.proof_key,
            state=ClaimState.REJECTED if claim.rejection_reason else ClaimState.PENDING,
            reason=claim.rejection_reason,
            created_at=build_instant(claim.day_offset),
            decided_at=build_instant(claim.day_offset + 1) if claim.rejection_reason else None,
        )
        for claim in RECENT_CLAIMS
    )


def write_missing_proof_files(file_storage: FileStorage) -> None:
    for claim in RECENT_CLAIMS:
        path = file_storage.get_path(claim.proof_key)
        if not path.exists():
            _draw_proof(claim, path)


def _draw_proof(claim: RecentClaim, path: Path) -> None:
    image = Image.new("RGB", (900, 600), "ivory")
    drawing = ImageDraw.Draw(image)
    drawing.rectangle((24, 24, 876, 576), outline="darkslategray", width=4)
    lines = [
        ("LIVE MUSIC PERMIT", 30, 130),
        (claim.venue_name, 64, 270),
        (f"Issued to {claim.claimant_name}", 30, 380),
        ("Sample document", 20, 530),
    ]
    for text, font_size, y in lines:
        drawing.text((450, y), text, fill="darkslategray", anchor="mm", font_size=font_size)
    path.parent.mkdir(parents=True, exist_ok=True)
    image.save(path)
