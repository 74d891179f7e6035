# Blanks for small words, where the words beside the gap decide the answer. The first rule whose
# `before` ends at the gap and whose `after` starts at it applies, unless the sentence matches
# `unless` or its choices leave out the answer. A rule with `needsChoices` applies only to a
# sentence that offers choices. `note` gives the reason.

- answer: at
  before: '\b(?:i|you|s?he|we|they|my \w+)(?: am| is| are|''m|''s|''re)(?: not| very)* (?:good|bad)'
  after: '(?:\w{2,}ing|maths?|english|chinese|science|art|music|sports?|\w+ball|tennis|badminton|chess)\b'
  note: verb-prepositions
- answer: at
  before: '\blaugh\w*'
  after: '(?:me|him|her|us|them|my|your|his)\b'
  note: verb-prepositions
- answer: to
  before: '\blisten\w*'
  after: '(?:me|him|her|us|them|my|your|his|the|music|songs)\b'
  note: verb-prepositions
- answer: in
  before: '\binterested'
  note: verb-prepositions
- answer: of
  before: '\b(?:afraid|scared|full|proud)'
  after: '(?:the |my |\w+s\b|\w+ing\b)'
  note: verb-prepositions
- answer: for
  before: '\bwait\w*'
  after: '(?:me|him|her|us|them|you|(?:the|a) (?:bus|train|taxi|ferry))\b(?! (?:stop|station|pier))'
  note: verb-prepositions
- answer: by
  before: '\b(?:school|work|home|there|here|(?-i:[A-Z])\w+|travel\w*|came|come)'
  after: '(?:bus|car|train|taxi|plane|bike|bicycle|ferry|boat|ship|mtr|mrt|tram|minibus)\b(?! (?:stop|station|driver))'
  unless: '^\w+ _'
  note: by-transport
- answer: 'on'
  after: 'foot\b'
  note: by-transport
- answer: since
  before: '\b(?:have|has|haven''t|hasn''t) (?:not )?(?:been|\w+ed|known|had|seen)\b.*'
  after: '(?:(?:19|20)\d\d|last \w+|yesterday|\w+day|i was)\b'
  needsChoices: true
  note: since-for
- answer: for
  after: '(?:\d{1,2}|an?|one|two|three|four|five|six|seven|eight|nine|ten|many|a long) (?:time|(?:minute|hour|day|week|month|year)s?)\b(?! ago)'
  unless: '\bwill\b|\bgoing to\b'
  needsChoices: true
  note: since-for
- answer: at
  after: '(?:(?:\d{1,2}|one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve) ?(?:o''?clock|[ap]\.?m)|\d{1,2}:\d\d|half past|noon|night|midnight)\b'
  unless: &otherPreposition '\b(?:from|been|lived|since|until|by the time|will have)\b|\b(?:it is|it''s|is|like|love)s? _+ (?!(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec|\d)\w*\b(?! ?o''?clock))|^_+ \w+ (?:is|was)\b'
  note: time-prepositions
- answer: 'on'
  after: '(?:(?:mon|tues|wednes|thurs|fri|satur|sun)days?|christmas day|my birthday|(?:the )?\d{1,2}(?:st|nd|rd|th)? (?:of )?(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)\w*|(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)\w* \d{1,2}(?:st|nd|rd|th)?)\b'
  unless: *otherPreposition
  note: time-prepositions
- answer: in
  after: '(?:january|february|march|april|(?-i:May)|june|july|august|september|october|november|december|spring|summer|autumn|winter|(?:19|20)\d\d|the (?:morning|afternoon|evening)(?! of))\b'
  unless: *otherPreposition
  note: time-prepositions
- answer: any
  before: '(?:n''t|\bnot|\bnever)(?: \w+)?'
  needsChoices: true
  note: some-any
- answer: some
  before: '^(?:i|we|they|he|she|there) (?:have|has|is|are|need|needs|want|wants|bought)|\bwould you like'
  needsChoices: true
  note: some-any
- answer: many
  before: '\b(?:how|too|so|have|there)'
  after: '(?:people|children|(?!news|maths)\w+[^su\W]s)\b'
  needsChoices: true
  note: much-many
- answer: much
  before: '\b(?:how|too|so|have|there)'
  after: '(?:water|milk|money|rice|time|sugar|juice|bread|homework|salt|food|tea|is|does)\b'
  needsChoices: true
  note: much-many
