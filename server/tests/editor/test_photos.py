from io import BytesIO
from uuid import uuid4

import pytest
from PIL import ExifTags, Image
from sqlalchemy.exc import OperationalError
from sqlmodel import Session

from tests.support.clients import send_concurrently
from tests.support.events import create_event
from tests.support.factories import create_user
from tests.support.images import encode_image, upload_image
from tests.support.moderation import create_photo

MEBIBYTE = 1024 * 1024


@pytest.fixture
def photos_path(venue):
    return f"/venues/{venue.id}/photos"


def download_image(client, url):
    return Image.open(BytesIO(client.get(url).content))


def test_photo_is_served_upright(owner_client, photos_path):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    photo = upload_image(owner_client, photos_path, encode_image((400, 300), exif=exif)).json()

    assert download_image(owner_client, photo["url"]).size == (300, 400)


@pytest.mark.parametrize("rendition", ["hero", "card", "row"])
def test_rendition_has_no_metadata(owner_client, photos_path, rendition):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N"}
    content = encode_image(exif=exif, xmp=b"<location/>", comment="At home")

    photo = upload_image(owner_client, photos_path, content).json()

    image = download_image(owner_client, photo["url"].replace("hero", rendition))
    assert image.info.keys() & {"exif", "xmp", "comment"} == set()


@pytest.mark.parametrize(
    ("create_content", "expected_code"),
    [
        (lambda: b"\x00\x00\x00\x18ftypheic" + bytes(100), "invalid_image"),
        (lambda: encode_image((400, 300))[:-500], "invalid_image"),
        (lambda: encode_image((1600, 1)), "invalid_image"),
        (lambda: encode_image(image_format="PNG", exif=b"II*\x00\xff\xff"), "invalid_image"),
        (lambda: encode_image((5001, 5000), mode="1", image_format="PNG"), "too_many_pixels"),
        (lambda: bytes(5 * MEBIBYTE + 1), "too_large"),
        (lambda: bytes(12 * MEBIBYTE), "too_large"),
    ],
)
def test_refused_upload_leaves_no_file(
    owner_client, photos_path, count_stored_images, create_content, expected_code
):
    response = upload_image(owner_client, photos_path, create_content())

    assert (response.json()["code"], count_stored_images()) == (expected_code, 0)


@pytest.mark.parametrize(
    ("page_path", "suffix"), [("/venues/{venue.id}", "/photos"), ("/events/{event.id}", "/image")]
)
def test_image_survives_a_commit_whose_reply_is_lost(
    owner_client, session, venue, monkeypatch, page_path, suffix
):
    page_path = page_path.format(venue=venue, event=create_event(session, venue))
    commit = Session.commit

    def commit_and_disconnect(request_session):
        commit(request_session)
        raise OperationalError("COMMIT", None, OSError())

    monkeypatch.setattr(Session, "commit", commit_and_disconnect)
    upload_image(owner_client, page_path + suffix)

    image_url = owner_client.get(page_path).json()["thumbnailUrl"]
    assert owner_client.get(image_url).status_code == 200


def test_photo_of_5_mb_is_accepted(owner_client, photos_path):
    content = encode_image().ljust(5 * MEBIBYTE, b"\x00")

    assert upload_image(owner_client, photos_path, content).status_code == 201


@pytest.mark.parametrize("path", ["/venues/{venue.id}/photos", "/events/{event.id}/image"])
@pytest.mark.parametrize(("is_signed_in", "expected"), [(False, 401), (True, 403)])
def test_caller_is_refused_before_the_body_is_read(
    client, session, sign_in, venue, path, is_signed_in, expected
):
    headers = sign_in(create_user(session)) if is_signed_in else {}
    headers["Content-Type"] = "multipart/form-data; boundary=part"
    chunks = iter([b"--part--"])

    response = client.post(
        path.format(venue=venue, event=create_event(session, venue)),
        content=chunks,
        headers=headers,
    )

    assert (response.status_code, list(chunks)) == (expected, [b"--part--"])


def test_retry_adds_no_photo(owner_client, photos_path, count_stored_images):
    photo_id = str(uuid4())

    status_codes = send_concurrently(
        lambda: upload_image(owner_client, photos_path, id=photo_id), 4
    )

    assert (status_codes, count_stored_images()) == ([201, 201, 201, 201], 1)


def test_one_concurrent_upload_becomes_the_twelfth_photo(owner_client, session, venue, photos_path):
    for index in range(11):
        create_photo(session, venue, sort_index=index)

    status_codes = send_concurrently(lambda: upload_image(owner_client, photos_path), 4)

    assert status_codes == [201, 409, 409, 409]


def test_unlisted_photos_follow_the_reordered_ones(owner_client, session, venue, photos_path):
    first, second, third = (
        str(create_photo(session, venue, sort_index=index).id) for index in range(3)
    )

    owner_client.put(f"{photos_path}/order", json={"photoIds": [third]})

    photos = owner_client.get(f"/venues/{venue.id}/editor").json()["photos"]
    assert [photo["id"] for photo in photos] == [third, first, second]


def test_hidden_photo_is_not_the_cover_in_the_editor(owner_client, session, venue, photos_path):
    create_photo(session, venue, status="hidden")

    assert upload_image(owner_client, photos_path).json()["isCover"] is True


def test_hidden_photo_is_not_the_thumbnail(owner_client, session, venue, photos_path):
    create_photo(session, venue, status="hidden")

    photo = upload_image(owner_client, photos_path).json()

    assert owner_client.get(f"/venues/{venue.id}").json()["thumbnailUrl"] == photo["thumbnailUrl"]


def test_deleting_a_photo_deletes_its_files(owner_client, photos_path, count_stored_images):
    photo = upload_image(owner_client, photos_path).json()

    response = owner_client.delete(f"{photos_path}/{photo['id']}")

    assert (response.status_code, count_stored_images()) == (204, 0)
