// The generated API client uses this DOM type, which React Native declares under another name.
type BodyInit = BodyInit_;
