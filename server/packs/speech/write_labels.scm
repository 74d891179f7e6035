;; Festival's text analysis, without waveform synthesis.

(voice_cmu_us_slt_arctic_hts)

(set! default_token_to_words token_to_words)

;; A token with a forced pronunciation is one word: it is neither expanded nor spelled out.
(define (token_to_words token name)
  (if (string-equal (item.feat token "pronunciation") "0")
      (default_token_to_words token name)
      (list name)))

(define (list_tokens utterance)
  (let ((token (utt.relation.first utterance 'Token)) (tokens nil))
    (while token
      (set! tokens (cons token tokens))
      (set! token (item.next token)))
    (reverse tokens)))

;; Runs the lexicon lookup. A word with a forced pronunciation is looked up under an alias, then
;; gets its name back, because intonation depends on recognising function words.
(define (look_up_words utterance)
  (let ((original_names nil))
    (mapcar
     (lambda (word)
       (let ((phones (item.feat word "R:Token.parent.pronunciation")))
         (if (and (not (string-equal phones "0"))
                  ;; The token's punctuation marks are words too.
                  (string-equal (item.name word) (item.feat word "R:Token.parent.name")))
             (begin
               (lex.add.entry (list phones nil (lex.syllabify.phstress (read-from-string phones))))
               (set! original_names (cons (list word (item.name word)) original_names))
               (item.set_name word phones)))))
     (utt.relation.items utterance 'Word))
    (Word utterance)
    (mapcar (lambda (pair) (item.set_name (car pair) (cadr pair))) original_names)))

(define (print_word_phones file word)
  (if (item.relation word 'SylStructure)
      (mapcar
       (lambda (syllable)
         (mapcar (lambda (phone) (format file "%s " (item.name phone))) (item.daughters syllable)))
       (item.relation.daughters word 'SylStructure))))

;; Writes <stem>.lab, the labels for hts_engine, and <stem>.phones, one line for each token.
;; `pronunciations` lists (token_index phones) pairs.
(define (write_labels text pronunciations stem)
  (let ((utterance (eval (list 'Utterance 'Text text)))
        (file (fopen (string-append stem ".phones") "w")))
    (Initialize utterance)
    (Text utterance)
    (mapcar
     (lambda (pair)
       (item.set_feat (nth (car pair) (list_tokens utterance)) "pronunciation" (cadr pair)))
     pronunciations)
    (mapcar
     (lambda (module) (module utterance))
     (list Token_POS Token POS Phrasify look_up_words Pauses Intonation PostLex Duration))
    (hts_dump_feats utterance hts_feats_list (string-append stem ".lab"))
    (mapcar
     (lambda (token)
       (mapcar (lambda (word) (print_word_phones file word)) (item.daughters token))
       (format file "\n"))
     (list_tokens utterance))
    (fclose file)))
