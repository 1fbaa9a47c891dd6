"""Seeds venue claims in every state, with a drawn proof document."""

from pathlib import Path

from PIL import Image, ImageDraw
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.content import Record, build_demo_id, read_records
from dev.demo.scene import Scene, build_instant
from earshot.core.file_storage import FileStorage
from earshot.venues.models import ClaimState, VenueClaim

SUBMISSION_DAY_OFFSETS = {
    ClaimState.APPROVED: -110,
    ClaimState.REJECTED: -4,
    ClaimState.PENDING: -1,
}
REJECTION_REASON = "This permit has expired. Please send the current one."


def seed_claims(session: AsyncSession, scene: Scene) -> None:
    for record in read_records("venues.csv"):
        if not record["claim"]:
            continue
        state = ClaimState(record["claim"])
        day_offset = SUBMISSION_DAY_OFFSETS[state]
        claim = VenueClaim(
            venue_id=scene.venues[record["name"]].id,
            user_id=scene.users[record["manager"]].id,
            proof_key=_build_proof_key(record),
            state=state,
            reason=REJECTION_REASON if state == ClaimState.REJECTED else None,
            created_at=build_instant(day_offset),
            decided_at=None if state == ClaimState.PENDING else build_instant(day_offset + 1),
        )
        session.add(claim)


def write_missing_proof_files(file_storage: FileStorage) -> None:
    for record in read_records("venues.csv"):
        proof_key = _build_proof_key(record)
        if proof_key and not file_storage.get_path(proof_key).exists():
            _draw_proof(record, file_storage.get_path(proof_key))


def _build_proof_key(venue_record: Record) -> str | None:
    """The approved claims have no file, because they are older than its retention period."""
    has_file = venue_record["claim"] in (ClaimState.PENDING, ClaimState.REJECTED)
    return f"proofs/{build_demo_id(venue_record['name'])}.png" if has_file else None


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
