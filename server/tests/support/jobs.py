"""Requests generated files, runs their jobs as the worker would, and reads the results."""

from io import BytesIO

from pydantic_core import to_json
from pypdf import PdfReader

from ronda.jobs.execution import run_due_jobs
from tests.support.clients import read_json
from tests.support.media import describe_photo, upload_media
from tests.support.records import build_content, submit_visit

REPORT_OPTIONS = {"language": "en", "includesNotes": True}


def submit_photo_visit(client, form, files, **photo_overrides):
    photos = [describe_photo(file, **photo_overrides) for file in files]
    visit_id = submit_visit(client, form, content=build_content(photos=photos))
    for photo, file in zip(photos, files, strict=True):
        read_json(upload_media(client, photo["id"], file))
    return visit_id


def post_company_request(client, path, body):
    headers = {"Content-Type": "application/json"}
    url = f"/companies/{client.company_id}/{path}"
    return client.post(url, content=to_json(body), headers=headers)


def request_report(client, visit_id, **options):
    body = {"visitId": visit_id, **REPORT_OPTIONS, **options}
    return post_company_request(client, "reports/visit", body)


def request_export(client, **options):
    body = {"filter": {}, "language": "en", "destination": "download", **options}
    return post_company_request(client, "exports", body)


def get_job_url(client, response):
    return f"/companies/{client.company_id}/jobs/{read_json(response)['id']}"


def download_file(client, response):
    """Run the job that `response` describes, and return its file."""
    run_due_jobs()
    return client.get(f"{get_job_url(client, response)}/file").raise_for_status().content


def read_file_name(client, response):
    """Run the job that `response` describes, and return the name of its file."""
    run_due_jobs()
    return read_json(client.get(get_job_url(client, response)))["fileName"]


def download_report(client, visit_id, **options):
    return download_file(client, request_report(client, visit_id, **options))


def read_pdf_text(content):
    """Return the text of every page, with each run of white space as one space."""
    pages = PdfReader(BytesIO(content)).pages
    return " ".join(word for page in pages for word in page.extract_text().split())


def read_pdf_images(content):
    pages = PdfReader(BytesIO(content)).pages
    # WeasyPrint gives all pages one resource dictionary.
    return [file.image for file in pages[0].images]
