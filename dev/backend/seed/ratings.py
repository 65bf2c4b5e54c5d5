"""Ratings whose count and average match those in tracks.toml."""

from datetime import UTC, datetime, timedelta
from itertools import cycle
from random import Random

from berm.auth.models import User
from berm.ratings.models import TrackRating
from berm.tracks.models import Track
from dev.backend.seed.tracks import SeedTrack

COMMENTS_BY_STARS = {
    5: (
        "Perfect dirt after the rain. Ruts held up all day.",
        "Worth the drive. Safe jumps, good marshals and a friendly paddock.",
        None,
        "Came for a morning and stayed until they closed the gate. My son rode for the first "
        "time, and the staff lent him boots when we found that we had left his at home.",
        "The best-prepared track in the region.",
        None,
    ),
    4: (
        "Great layout. It gets busy after eleven, so arrive early.",
        None,
        "Good fun, though dusty by the afternoon.",
        None,
    ),
    3: ("Fine for a few laps. The braking bumps need grading.", None),
    2: ("Hard and stony on the day I went, and nobody watered it.",),
    1: ("Drove two hours and found the gate locked.",),
}


def distribute_stars(count: int, average: float, random: Random) -> list[int]:
    """Start from five stars each, and remove stars until the average is reached."""
    stars = [5] * count
    for _ in range(round((5 - average) * count)):
        # A rating that has already lost a star is likelier to lose another.
        weights = [(6 - value) * (value > 1) for value in stars]
        stars[random.choices(range(count), weights)[0]] -= 1
    return stars


def build_ratings(track: Track, seed: SeedTrack, riders: list[User]) -> list[TrackRating]:
    random = Random(seed.name)
    candidates = [rider for rider in riders if rider.id != track.created_by]
    authors = random.sample(candidates, seed.rating_count)
    all_stars = distribute_stars(seed.rating_count, seed.rating_avg, random)
    comments = {stars: cycle(texts) for stars, texts in COMMENTS_BY_STARS.items()}
    ratings = []
    for index, (author, stars) in enumerate(zip(authors, all_stars, strict=True)):
        rated_at = datetime.now(UTC) - timedelta(days=3.2 + 1.9 * index)
        ratings.append(
            TrackRating(
                track_id=track.id,
                user_id=author.id,
                stars=stars,
                comment=next(comments[stars]),
                created_at=rated_at,
                updated_at=rated_at,
            )
        )
    return ratings
