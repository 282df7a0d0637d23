-- Aborts the transaction if a guarded UPDATE skipped a row. The server can therefore send COMMIT
-- without first reading the row count, which would keep a contended row locked for a round trip.
CREATE FUNCTION "assert_row_count"("row_count" bigint, "expected_row_count" bigint) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
	IF row_count IS DISTINCT FROM expected_row_count THEN
		RAISE no_data_found USING MESSAGE = format('Expected %s rows, found %s', expected_row_count, row_count);
	END IF;
END
$$;
