// The wording of every rule, in i18next's syntax. The app loads it as strings; the server sends it as messages.
export const RULE_MESSAGES = {
  required: 'This is required',
  not_text: 'Enter text',
  not_number: 'Enter a number',
  not_whole_number: 'Enter a whole number',
  not_yes_or_no: 'Choose Yes or No',
  not_an_option: 'Choose from the options listed',
  not_date: 'Enter a real date',
  not_media: 'Add a photo or video',
  not_signature: 'A signature needs more than a dot',
  below_minimum: 'Enter {{min}} or more',
  above_maximum: 'Enter {{max}} or less',
  too_many_items: 'No more than {{max}} allowed',
  hazard_unscored: 'Score "{{name}}" before and after controls',
  hazard_needs_control: 'Add a control for "{{name}}": its risk is still high',
  residual_above_initial:
    'The risk of "{{name}}" cannot be higher after controls than before',
  odometer_too_low: 'The odometer cannot be below the last reading of {{last}}',

  template_too_long: 'A template can have at most {{max}} fields',
  duplicate_key: 'Field "{{key}}" appears more than once',
  no_options: 'Field "{{key}}" is a choice with no options',
  duplicate_option: 'Field "{{key}}" lists an option more than once',
  show_if_unknown:
    'Field "{{key}}" has a showIf on the unknown key "{{other}}"',
  show_if_loop: 'Field "{{key}}" is part of a showIf loop',
  show_if_impossible:
    'Field "{{key}}" has a showIf answer that "{{other}}" cannot take',
  stop_if_impossible: 'Field "{{key}}" has a stopIf answer that it cannot take',
  stop_outside_assessment:
    'Field "{{key}}" has stopIf or hazards, which only a risk_assessment can have',
  hazards_not_multi: 'Field "{{key}}" has hazards but is not a multi choice',
  hazard_not_option:
    'Field "{{key}}" has controls for "{{name}}", which is not one of its options',
  min_above_max: 'Field "{{key}}" has a min above its max',
  reserved_key:
    'Field "{{key}}" must be of type {{type}} in this kind of template',
  risk_bands_invalid:
    'riskBands must cover the scores 1 to 25 in order, without gaps or overlaps',

  illegal_step: 'A ticket cannot go from {{from}} to {{to}}',
  risk_assessment_required: 'Complete risk assessment first',
  job_stopped: 'This job is stopped. Reassess the risk before going on',
  form_required: 'Complete {{name}} first',
  sign_off_required: 'Complete sign-off first',
  reason_required: 'Give a reason',
  note_empty: 'Write a note or add a photo',
  eta_required: 'Choose a time of arrival',

  video_too_long:
    'This video is {{seconds}} seconds long. Trim it to {{max}} seconds or less',
  video_too_large:
    'This video is {{megabytes}} MB. Choose one of {{max}} MB or less',

  category_required: 'Choose a category',
  not_money: 'Enter an amount in pounds, such as 12.50',
  amount_out_of_range: 'The amount must be between £0.01 and £5,000.00',
  vat_above_amount: 'VAT cannot be more than the amount',
  date_in_future: 'The date cannot be in the future',
  receipt_required: 'Receipt required over £10',

  private_journey_linked: 'A private journey cannot be linked to a ticket',
  journey_ends_before_start: 'A journey cannot end before it starts',
  journey_ended: 'This journey has ended and cannot record again',
  already_recording: 'Only one journey can record at a time',
  journey_too_long: 'A journey can have at most {{max}} points',

  already_clocked_in: 'You are already clocked in',
  clock_out_before_clock_in: 'Clock out cannot be before clock in',
  entry_closed: 'This time entry is closed and cannot be reopened',
  time_in_future: 'This time cannot be in the future',

  end_before_start: 'The end date cannot be before the start date',
  no_working_days: 'These dates have no working days',
  leave_overlap:
    'This overlaps your {{status}} leave from {{start}} to {{end}}',
  leave_cancelled: 'Cancelled leave cannot be reopened',
  leave_not_pending: 'Only pending requests can be cancelled',

  too_large: 'This is too large to send',

  message_empty: 'Write a message first',
  message_too_long: 'A reply can have at most {{max}} characters',
};

export const problem = (code, field, params = {}) => ({
  code,
  field,
  params,
  message: RULE_MESSAGES[code].replace(/{{(\w+)}}/g, (_, name) => params[name]),
});

// Lets a check list its rules as `broken && problem(...)`.
export const found = (...candidates) => candidates.filter(Boolean);
