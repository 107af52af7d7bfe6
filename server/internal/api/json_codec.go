package api

import (
	"encoding/json"
	"io"

	"github.com/bytedance/sonic"
	"github.com/oapi-codegen/runtime"
)

// The codec is process-wide and not synchronised, so it must be set before any goroutine starts.
func init() {
	runtime.SetJSONCodec(responseCodec{})
}

// responseCodec encodes response bodies with sonic, which leaves HTML unescaped and takes a
// fraction of the time of encoding/json. Requests are still decoded by encoding/json.
type responseCodec struct {
	runtime.StdJSONCodec
}

func (responseCodec) MarshalWrite(writer io.Writer, value any) error {
	return sonic.ConfigDefault.NewEncoder(writer).Encode(value)
}

func (responseCodec) UnmarshalRead(reader io.Reader, value any) error {
	return json.NewDecoder(reader).Decode(value)
}
