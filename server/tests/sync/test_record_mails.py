import pytest

from ronda.forms.template_catalog import load_template
from tests.support.mailbox import get_html, get_text
from tests.support.records import (
    build_attachment,
    build_change,
    build_content,
    build_follow_up_edit,
    build_instance,
    create_customer,
    create_site,
    edit_follow_up,
    edit_visit,
    publish_form,
    remove_member,
    submit_bad_visit,
    submit_visit,
)
from tests.support.replica import pull_records


def set_follow_up_emails(admin, emails):
    admin.apply_operation("company.edit", {"changes": {"followUpEmails": emails}})


def test_60_punch_items_give_60_follow_ups_and_one_mail_per_recipient(
    admin, manager, field_user, form, mailbox
):
    set_follow_up_emails(admin, ["safety@example.com", "Manager@example.com"])
    instances = [build_instance(number) for number in range(1, 61)]
    values = {f"finish:{instance['id']}": "fail" for instance in instances}

    submit_visit(field_user, form, content=build_content(values, instances=instances))

    messages = mailbox.receive_messages()
    assert len(pull_records(manager, "followUps")) == 60
    assert sorted(message["To"] for message in messages) == [manager.email, "safety@example.com"]
    assert "Item 60 · Finish" in get_text(messages[0])


def test_admin_is_mailed_when_the_company_has_no_manager_or_follow_up_address(
    admin, field_user, form, mailbox
):
    submit_bad_visit(field_user, form)

    assert [message["To"] for message in mailbox.receive_messages()] == [admin.email]


def test_mail_lists_the_bad_answer_with_its_note_site_and_author(
    manager, field_user, form, mailbox
):
    site_id = create_site(field_user, create_customer(field_user), name="Oak Street")
    content = build_content({"rails": "fail", "ladders": "pass"}, notes={"rails": "Loose post"})

    submit_visit(field_user, form, siteId=site_id, content=content)

    [message] = mailbox.receive_messages(manager.email)
    assert message["Subject"] == "1 bad result · Site check · Oak Street"
    for body in (get_text(message), get_html(message)):
        for expected_text in ("Guardrails", "Fail", "Note: Loose post", "Oak Street", "Félix Mora"):
            assert expected_text in body
        assert "Ladders" not in body


def test_mail_describes_the_item_of_a_bad_answer(manager, field_user, form, mailbox):
    instance = build_instance(1)
    item_values = {"room": "Kitchen", "defect": "Chipped tile", "finish": "fail"}
    values = {f"{field_id}:{instance['id']}": value for field_id, value in item_values.items()}

    submit_visit(field_user, form, content=build_content(values, instances=[instance]))

    [message] = mailbox.receive_messages(manager.email)
    assert "Item 1 · Kitchen · Finish" in get_text(message)
    assert "Defect: Chipped tile" in get_text(message)


@pytest.mark.parametrize(
    ("is_office_only", "expected_title"),
    [(False, "Vehicle check · Van 7"), (True, "Vehicle check")],
)
def test_title_names_a_visit_without_a_customer(
    admin, manager, field_user, mailbox, is_office_only, expected_title
):
    definition = load_template("vehicleCheck").model_dump(mode="json")
    definition["steps"][0]["fields"][0]["officeOnly"] = is_office_only
    form = publish_form(admin, definition=definition)

    submit_visit(field_user, form, content=build_content({"unit": "Van 7", "tires": "fail"}))

    [message] = mailbox.receive_messages(manager.email)
    assert message["Subject"] == f"1 bad result · {expected_title}"


def test_mail_has_the_text_that_a_bad_answer_asked_for(admin, manager, field_user, mailbox):
    form = publish_form(admin, definition=load_template("customerVisit").model_dump(mode="json"))
    values = {"metAnyone": "yes", "hasComplaint": "yes", "complaintDetails": "Floor squeaks"}

    submit_visit(field_user, form, content=build_content(values))

    [message] = mailbox.receive_messages(manager.email)
    assert "Floor squeaks" in get_text(message)


def test_mail_is_in_the_language_of_each_recipient(admin, coworker, field_user, form, mailbox):
    set_follow_up_emails(admin, [coworker.email, "safety@example.com"])

    submit_bad_visit(field_user, form)

    assert {message["To"]: message["Subject"] for message in mailbox.receive_messages()} == {
        coworker.email: "1 mal resultado · Revisión de obra",
        "safety@example.com": "1 bad result · Site check",
    }


def test_text_of_users_stays_text(manager, field_user, form, mailbox):
    customer_id = create_customer(field_user, name="Oak\nBcc: other@example.com")
    content = build_content({"rails": "fail"}, notes={"rails": "<b>{count}</b>"})

    submit_visit(field_user, form, customerId=customer_id, content=content)

    [message] = mailbox.receive_messages(manager.email)
    assert message["Bcc"] is None
    assert "&lt;b&gt;{count}&lt;/b&gt;" in get_html(message)


def test_good_visit_sends_no_mail(manager, field_user, form, mailbox):
    submit_visit(field_user, form)

    assert mailbox.receive_messages(manager.email) == []


def test_correction_mails_what_changed(manager, field_user, form, mailbox):
    visit_id = submit_bad_visit(field_user, form)
    attachment = build_attachment()

    edit_visit(
        field_user,
        visit_id,
        build_change("value", "ladders", "fail"),
        build_change("reference", "customerId", create_customer(field_user, name="Lakeside")),
        build_change("attachment", attachment["id"], attachment),
    )

    _, message = mailbox.receive_messages(manager.email)
    assert message["Subject"] == "Updated: 2 bad results · Site check · Lakeside"
    for expected_text in ("(blank) → Fail", "(blank) → Lakeside", "1 added"):
        assert expected_text in get_text(message)


@pytest.mark.parametrize(
    "change",
    [build_change("value", "rails", "pass"), build_change("header", "voidReason", "Duplicate")],
)
def test_revision_that_is_good_or_voided_sends_no_mail(manager, field_user, form, mailbox, change):
    visit_id = submit_bad_visit(field_user, form)

    edit_visit(manager, visit_id, change)

    assert len(mailbox.receive_messages()) == 1


def test_removed_manager_gets_no_mail(admin, manager, field_user, form, mailbox):
    remove_member(admin, manager)

    submit_bad_visit(field_user, form)

    assert mailbox.receive_messages(manager.email) == []


def test_bulk_assignment_and_its_replay_send_one_mail(admin, coworker, field_user, form, mailbox):
    content = build_content({"rails": "fail", "ladders": "fail"})
    visit_id = submit_visit(field_user, form, content=content)
    changes = {"assigneeId": coworker.user_id, "dueDate": "2027-03-04"}
    operations = [
        admin.build_operation("followUp.edit", build_follow_up_edit(visit_id, changes, answer_key))
        for answer_key in ("rails", "ladders")
    ]

    admin.push_operations(operations)
    admin.push_operations(operations)

    [message] = mailbox.receive_messages(coworker.email)
    assert message["Subject"] == "Se le asignaron 2 seguimientos · Peña Flooring"
    for expected_text in ("Barandas", "Escaleras", "Vence el 4 de marzo de 2027"):
        assert expected_text in get_text(message)


def test_self_assignment_sends_no_mail(admin, manager, field_user, form, mailbox):
    edit_follow_up(admin, submit_bad_visit(field_user, form), {"assigneeId": admin.user_id})

    assert mailbox.receive_messages(admin.email) == []


def test_assignee_is_mailed_about_a_correction(admin, manager, field_user, form, mailbox):
    visit_id = submit_bad_visit(field_user, form)
    edit_follow_up(admin, visit_id, {"assigneeId": admin.user_id})

    edit_visit(field_user, visit_id, build_change("note", "rails", "North side"))

    [message] = mailbox.receive_messages(admin.email)
    assert "Note: (blank) → North side" in get_text(message)
