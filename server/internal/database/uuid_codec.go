package database

import (
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"
)

// uuidCodec copies the bytes of a uuid.UUID. Without it pgx converts each value to text and back
// through driver.Valuer and sql.Scanner, which took a fifth of the server's CPU time for a push.
type uuidCodec struct {
	pgtype.UUIDCodec
}

func registerUUIDCodec(typeMap *pgtype.Map) {
	uuidType := &pgtype.Type{Name: "uuid", OID: pgtype.UUIDOID, Codec: uuidCodec{}}
	typeMap.RegisterType(uuidType)
	typeMap.RegisterType(&pgtype.Type{
		Name: "_uuid", OID: pgtype.UUIDArrayOID, Codec: &pgtype.ArrayCodec{ElementType: uuidType},
	})
}

// PlanEncode implements pgtype.Codec.
func (c uuidCodec) PlanEncode(typeMap *pgtype.Map, oid uint32, format int16, value any) pgtype.EncodePlan {
	switch value.(type) {
	case uuid.UUID, *uuid.UUID:
		if format == pgtype.BinaryFormatCode {
			return binaryUUIDPlan{}
		}
	}
	return c.UUIDCodec.PlanEncode(typeMap, oid, format, value)
}

// PlanScan implements pgtype.Codec.
func (c uuidCodec) PlanScan(typeMap *pgtype.Map, oid uint32, format int16, target any) pgtype.ScanPlan {
	if _, isUUID := target.(*uuid.UUID); isUUID && format == pgtype.BinaryFormatCode {
		return binaryUUIDPlan{}
	}
	return c.UUIDCodec.PlanScan(typeMap, oid, format, target)
}

type binaryUUIDPlan struct{}

// Encode implements pgtype.EncodePlan. A nil result is NULL.
func (binaryUUIDPlan) Encode(value any, buffer []byte) ([]byte, error) {
	if pointer, isPointer := value.(*uuid.UUID); isPointer {
		if pointer == nil {
			return nil, nil
		}
		return append(buffer, pointer[:]...), nil
	}
	id := value.(uuid.UUID)
	return append(buffer, id[:]...), nil
}

// Scan implements pgtype.ScanPlan. Like uuid.UUID's own Scan, it leaves target unchanged for NULL.
func (binaryUUIDPlan) Scan(source []byte, target any) error {
	if source == nil {
		return nil
	}
	return target.(*uuid.UUID).UnmarshalBinary(source)
}
