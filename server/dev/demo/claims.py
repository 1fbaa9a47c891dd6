"""Seeds venue claims in every state, with a drawn proof document."""

from pathlib import Path

from PIL import Image, ImageDraw
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.content import Record, read_records
from dev.demo.scene import Scene, build_instant
from earshot.core.file_storage import FileStorage
from earshot.venues.models import ClaimState, VenueClaim

SUBMISSION_DAY_OFFSETS = {
    ClaimState.APPROVED: -110,
    ClaimState.REJECTED: -4,
    ClaimState.PENDING: -1,
}
REJECTION_REASON = "This permit has expired. Please send the current one."


def seed_claims(session: AsyncSession, scene: Scene, file_storage: FileStorage) -> None:
    for record in read_records("venues.csv"):
        if not record["claim"]:
            continue
        state = ClaimState(record["claim"])
        day_offset = SUBMISSION_DAY_OFFSETS[state]
        claim = VenueClaim(
            venue_id=scene.venues[record["name"]].id,
            user_id=scene.users[record["manager"]].id,
            state=state,
            reason=REJECTION_REASON if state == ClaimState.REJECTED else None,
            created_at=build_instant(day_offset),
            decided_at=None if state == ClaimState.PENDING else build_instant(day_offset + 1),
        )
        # The approved claims are older than the retention period of proof files.
        if state != ClaimState.APPROVED:
            claim.proof_key = f"proofs/{claim.venue_id}.png"
            _draw_proof(record, file_storage.get_path(claim.proof_key))
        session.add(claim)


def _draw_proof(venue_record: Record, path: Path) -> None:
    image = Image.new("RGB", (900, 600), "ivory")
    drawing = ImageDraw.Draw(image)
    drawing.rectangle((24, 24, 876, 576), outline="darkslategray", width=4)
    lines = [
        ("LIVE MUSIC PERMIT", 30, 120),
        (venue_record["name"], 64, 250),
        (f"{venue_record['address']}, {venue_record['town']}", 30, 330),
        (f"Issued to {venue_record['manager']}", 30, 420),
        ("Sample document", 20, 530),
    ]
    for text, font_size, y in lines:
        drawing.text((450, y), text, fill="darkslategray", anchor="mm", font_size=font_size)
    path.parent.mkdir(parents=True, exist_ok=True)
    image.save(path)
