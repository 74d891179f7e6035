# ARPAbet phones, with a stress digit on each vowel. `ax` is the unstressed schwa.

# Words that the voice gets wrong. Keys are lower case; a possessive 's is added automatically.
words:
  does: d ah1 z
  aren't: aa1 r ax0 n t
  can't: k ae1 n t
  couldn't: k uh1 d ax0 n t
  didn't: d ih1 d ax0 n t
  doesn't: d ah1 z ax0 n t
  don't: d ow1 n t
  hadn't: hh ae1 d ax0 n t
  hasn't: hh ae1 z ax0 n t
  haven't: hh ae1 v ax0 n t
  isn't: ih1 z ax0 n t
  mustn't: m ah1 s ax0 n t
  shouldn't: sh uh1 d ax0 n t
  wasn't: w ah1 z ax0 n t
  weren't: w er1 ax0 n t
  won't: w ow1 n t
  wouldn't: w uh1 d ax0 n t
  they're: dh eh1 r
  mrs: m ih1 s ih0 z
  a: ax0
  ached: ey1 k t
  congee: k aa1 n jh iy0
  kowloon: k aw1 l uw1 n
  lamma: l aa1 m ax0
  minibus: m ih1 n iy0 b ah1 s
  perfect: p er1 f ih0 k t
  practise: p r ae1 k t ih0 s
  practised: p r ae1 k t ih0 s t
  practises: p r ae1 k t ih0 s ih0 z
  practising: p r ae1 k t ih0 s ih0 ng
  reading: r iy1 d ih0 ng
  reads: r iy1 d z
  shh: sh uh1 sh
  tidied: t ay1 d iy0 d
  -s: eh1 s
  -es: iy1 eh1 s
  -ed: iy1 d iy1
  -ing: ih1 ng

# Words whose pronunciation depends on their grammar.
#   verb: the base form or the present tense
#   past: the past tense or the past participle
#   other: the noun or adjective
#   default: the reading when the neighbouring words do not decide; `verb` unless given
heteronyms:
  read: {verb: r iy1 d, past: r eh1 d}
  reread: {verb: r iy0 r iy1 d, past: r iy0 r eh1 d}
  live: {verb: l ih1 v, other: l ay1 v}
  lives: {verb: l ih1 v z, other: l ay1 v z}
  lead: {verb: l iy1 d}
  leads: {verb: l iy1 d z}
  wind: {verb: w ay1 n d, other: w ih1 n d, default: other}
  winds: {verb: w ay1 n d z, other: w ih1 n d z, default: other}
  winding: {verb: w ay1 n d ih0 ng}
  wound: {verb: w aw1 n d, other: w uw1 n d}
  close: {verb: k l ow1 z, other: k l ow1 s, default: other}
  closes: {verb: k l ow1 z ih0 z}
  use: {verb: y uw1 z, other: y uw1 s}
  uses: {verb: y uw1 z ih0 z, other: y uw1 s ih0 z}
  tear: {verb: t eh1 r, other: t ih1 r}
  tears: {verb: t eh1 r z, other: t ih1 r z, default: other}
  tearing: {verb: t eh1 r ih0 ng}
  bow: {verb: b aw1, other: b ow1, default: other}
  bows: {verb: b aw1 z, other: b ow1 z, default: other}
  sow: {verb: s ow1}
  dove: {verb: d ow1 v, other: d ah1 v, default: other}
  excuse: {verb: ih0 k s k y uw1 z, other: ih0 k s k y uw1 s}
  present: {verb: p r ih0 z eh1 n t, other: p r eh1 z ax0 n t, default: other}
  presents: {verb: p r ih0 z eh1 n t s, other: p r eh1 z ax0 n t s, default: other}
  record: {verb: r ih0 k ao1 r d, other: r eh1 k er0 d, default: other}
  records: {verb: r ih0 k ao1 r d z, other: r eh1 k er0 d z, default: other}
