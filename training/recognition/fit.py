"""Corrects the prompts' answers about clothes, and prints how right they are on other homes."""

import json
import sys

import numpy as np

from correction import Lesson, fit
from photos import Photo, all_photos, vectors_of
from rows import FITTED, Floats, Row, packed, prompt_scores, write_rows

FOLDS = 4

# What contributors meant by a label, where it is not one type. They had none for a cardigan or a
# gilet, and seldom chose "blouse".
TYPES_OF_LABEL = {
    "t-shirt": ["t-shirt", "blouse"],
    "shirt": ["shirt", "blouse"],
    "undershirt": ["tank"],
    "top": ["tank"],
    "longsleeve": ["long-sleeve", "sweater", "cardigan", "blouse"],
    "blazer": ["blazer", "jacket"],
    "outwear": ["jacket", "coat", "waistcoat"],
    "pants": ["trousers", "jeans", "leggings"],
    "shoes": ["sneakers", "boots", "sandals", "heels", "shoes"],
}

DEPARTMENTS_OF_WEARER = {"child": ["children"], "woman": ["women"], "man": ["men"], "unclear": []}


def types_of(photo: Photo) -> list[str]:
    return TYPES_OF_LABEL.get(photo["label"], [photo["label"]])


def kind_lesson(photos: list[Photo], vectors: Floats, type_of: dict[str, str]) -> Lesson:
    """A row for each type in the photos, which all its kinds share, and one for each kind named."""
    types = sorted({each for photo in photos for each in types_of(photo)})
    kinds = [kind for kind, its_type in type_of.items() if its_type in types]
    finer = [photo.get("kind", "").split() for photo in photos]
    named = [kind for kind in kinds if any(kind in label for label in finer)]
    allowed = [
        [kind in label if label else type_of[kind] in types_of(photo) for kind in kinds]
        for photo, label in zip(photos, finer, strict=True)
    ]
    by_type = [[type_of[kind] == each for kind in kinds] for each in types]
    by_kind = [[kind == each for kind in kinds] for each in named]
    scores = prompt_scores("kind", vectors)
    return Lesson(
        np.stack([scores[kind] for kind in kinds], axis=1),
        np.array(allowed),
        [("type", each) for each in types] + [("kind", each) for each in named],
        np.array(by_type + by_kind, float),
        is_whitened=True,
    )


def detail_lesson(
    labels: list[str], vectors: Floats, question: str, *, is_whitened: bool = False
) -> Lesson:
    """A label lists the answers that are fair for its photo, and is blank for none."""
    scores = prompt_scores(question, vectors)
    return Lesson(
        np.stack(list(scores.values()), axis=1),
        np.array([[answer in label.split() for answer in scores] for label in labels]),
        [(question, answer) for answer in scores],
        np.eye(len(scores)),
        is_whitened,
    )


def length_lessons(
    photos: list[Photo], vectors: Floats, type_of: dict[str, str], readings: dict[str, Row]
) -> dict[str, Lesson]:
    """Each question learns from the photos of the types that it is asked about."""
    labels = {reading["question"]: [""] * len(photos) for reading in readings.values()}
    for at, photo in enumerate(photos):
        kinds = photo.get("kind", "").split()
        if reading := readings.get(type_of[kinds[0]] if kinds else types_of(photo)[0]):
            labels[reading["question"]][at] = photo.get("length", "")
    return {
        question: detail_lesson(its_labels, vectors, question, is_whitened=True)
        for question, its_labels in labels.items()
    }


def department_lesson(photos: list[Photo], vectors: Floats) -> Lesson:
    """Contributors marked under half of the children's clothes, so `wearer` overrules them."""
    scores = prompt_scores("department", vectors)

    def allowed(photo: Photo) -> list[str]:
        wearer = photo.get("wearer") or ("child" if photo["kids"] == "true" else "adult")
        if wearer in DEPARTMENTS_OF_WEARER:
            return DEPARTMENTS_OF_WEARER[wearer]
        return ["women"] if photo["label"] in ("dress", "skirt", "blouse") else ["women", "men"]

    return Lesson(
        np.stack(list(scores.values()), axis=1),
        np.array([[answer in allowed(photo) for answer in scores] for photo in photos]),
        [("department", answer) for answer in scores],
        np.eye(len(scores)),
    )


def unseen_scores(lesson: Lesson, photos: list[Photo], vectors: Floats) -> Floats:
    """Each photo's scores, corrected by a fit that left its home out."""
    folds = np.array([int(photo["contributor"]) % FOLDS for photo in photos])
    scores = lesson.scores.copy()
    for fold in range(FOLDS):
        out = folds == fold
        weights, biases = fit(lesson, vectors, lesson.labelled & ~out)
        scores[out] += (vectors[out] @ weights + biases) @ lesson.reach
    return scores


def share_right(lesson: Lesson, scores: Floats) -> float:
    right = lesson.allowed[np.arange(len(scores)), scores.argmax(axis=1)]
    return right.sum() / lesson.labelled.sum()


def all_lessons(photos: list[Photo], vectors: Floats, catalogue: Row) -> dict[str, Lesson]:
    def column(name: str) -> list[str]:
        return [photo.get(name, "") for photo in photos]

    return {
        "kind": kind_lesson(photos, vectors, catalogue["types"]),
        "sleeves": detail_lesson(column("sleeves"), vectors, "sleeves", is_whitened=True),
        **length_lessons(photos, vectors, catalogue["types"], catalogue["lengths"]),
        "pattern": detail_lesson(column("pattern"), vectors, "pattern"),
        "style": detail_lesson(column("style"), vectors, "style"),
        "department": department_lesson(photos, vectors),
    }


def main() -> None:
    photos = all_photos()
    vectors = vectors_of(photos)
    lessons = all_lessons(photos, vectors, json.load(sys.stdin))

    rows = []
    for name, lesson in lessons.items():
        labelled = lesson.labelled
        before = share_right(lesson, lesson.scores)
        after = share_right(lesson, unseen_scores(lesson, photos, vectors))
        print(f"{name}, {labelled.sum()} photos: {before:.1%} by prompts, {after:.1%} corrected")
        weights, biases = fit(lesson, vectors, labelled)
        rows += [
            {"question": question, "answer": answer, "bias": round(bias, 3)} | packed(vector)
            for (question, answer), vector, bias in zip(lesson.rows, weights.T, biases, strict=True)
        ]
    write_rows(FITTED, rows)


if __name__ == "__main__":
    main()
