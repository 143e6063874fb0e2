// The subset of jsi::Runtime that react-native-audio-api calls, implemented on Node-API.
#pragma once

#include "JsThreadQueue.h"
#include "PartialRuntime.h"

#include <node_api.h>

class NodeApiRuntime : public PartialRuntime {
 public:
  explicit NodeApiRuntime(napi_env env)
      : env_(env), threadId_(std::this_thread::get_id()), queue_(env) {
    napi_value handler, proxyConstructor, getTrap, setTrap, hasTrap;
    napi_create_object(env_, &handler);
    napi_create_function(env_, "get", NAPI_AUTO_LENGTH, handleGetTrap, this, &getTrap);
    napi_create_function(env_, "set", NAPI_AUTO_LENGTH, handleSetTrap, this, &setTrap);
    napi_create_function(env_, "has", NAPI_AUTO_LENGTH, handleHasTrap, this, &hasTrap);
    napi_set_named_property(env_, handler, "has", hasTrap);
    napi_set_named_property(env_, handler, "get", getTrap);
    napi_set_named_property(env_, handler, "set", setTrap);
    napi_get_named_property(env_, toNapi(global()), "Proxy", &proxyConstructor);
    napi_create_reference(env_, handler, 1, &proxyHandler_);
    napi_create_reference(env_, proxyConstructor, 1, &proxyConstructor_);
  }

  /// Runs task on the JS thread. Any thread may call it.
  void enqueueTask(JsThreadQueue::Task task) { queue_.enqueueTask(std::move(task)); }

  /// Runs body and converts a C++ exception to a pending JS exception.
  template <class Body>
  napi_value runGuarded(Body body) {
    try {
      return toNapi(body());
    } catch (const jsi::JSError &error) {
      napi_throw(env_, toNapi(error.value()));
    } catch (const std::exception &error) {
      napi_throw_error(env_, nullptr, error.what());
    }
    return nullptr;
  }

  napi_value toNapi(const jsi::Pointer &pointer) const { return toNapi(getPointerValue(pointer)); }

  jsi::Object global() override { return createWith<jsi::Object>(napi_get_global); }
  std::string description() override { return "NodeApiRuntime"; }
  bool isInspectable() override { return false; }

  PointerValue *cloneString(const PointerValue *value) override {
    return new TextValue(getText(value));
  }
  PointerValue *clonePropNameID(const PointerValue *value) override { return cloneString(value); }
  PointerValue *cloneObject(const PointerValue *value) override {
    return new ObjectValue(*this, toNapi(value));
  }

  jsi::PropNameID createPropNameIDFromAscii(const char *text, size_t length) override {
    return make<jsi::PropNameID>(new TextValue({text, length}));
  }
  jsi::PropNameID createPropNameIDFromUtf8(const uint8_t *text, size_t length) override {
    return createPropNameIDFromAscii(reinterpret_cast<const char *>(text), length);
  }
  jsi::PropNameID createPropNameIDFromString(const jsi::String &text) override {
    return make<jsi::PropNameID>(new TextValue(utf8(text)));
  }
  jsi::String createStringFromAscii(const char *text, size_t length) override {
    return make<jsi::String>(new TextValue({text, length}));
  }
  jsi::String createStringFromUtf8(const uint8_t *text, size_t length) override {
    return createStringFromAscii(reinterpret_cast<const char *>(text), length);
  }
  std::string utf8(const jsi::PropNameID &name) override { return getText(getPointerValue(name)); }
  std::string utf8(const jsi::String &text) override { return getText(getPointerValue(text)); }
  bool compare(const jsi::PropNameID &first, const jsi::PropNameID &second) override {
    return utf8(first) == utf8(second);
  }

  jsi::Object createObject() override { return createWith<jsi::Object>(napi_create_object); }
  jsi::Object createObject(std::shared_ptr<jsi::HostObject> hostObject) override {
    napi_value arguments[] = {
        getResult<napi_value>(napi_create_object),
        getResult<napi_value>(napi_get_reference_value, proxyHandler_)};
    auto proxy = getResult<napi_value>(
        napi_new_instance, getResult<napi_value>(napi_get_reference_value, proxyConstructor_),
        size_t{2}, arguments);
    checkStatus(napi_wrap(
        env_, proxy, new HostRecord{std::move(hostObject)},
        [](napi_env env, void *data, void *) {
          auto *record = static_cast<HostRecord *>(data);
          int64_t total;
          napi_adjust_external_memory(env, -record->externalByteCount, &total);
          delete record;
        },
        nullptr, nullptr));
    return make<jsi::Object>(new ObjectValue(*this, proxy));
  }
  bool isHostObject(const jsi::Object &object) const override {
    return findHostRecord(toNapi(object)) != nullptr;
  }
  std::shared_ptr<jsi::HostObject> getHostObject(const jsi::Object &object) override {
    return findHostRecord(toNapi(object))->hostObject;
  }
  void setExternalMemoryPressure(const jsi::Object &object, size_t byteCount) override {
    if (auto *record = findHostRecord(toNapi(object))) {
      getResult<int64_t>(
          napi_adjust_external_memory, int64_t(byteCount) - record->externalByteCount);
      record->externalByteCount = byteCount;
    }
  }

  jsi::Value getProperty(const jsi::Object &object, const jsi::PropNameID &name) override {
    return toJsi(getResult<napi_value>(napi_get_property, toNapi(object), toNapi(name)));
  }
  jsi::Value getProperty(const jsi::Object &object, const jsi::String &name) override {
    return getProperty(object, createPropNameIDFromString(name));
  }
  bool hasProperty(const jsi::Object &object, const jsi::PropNameID &name) override {
    return getResult<bool>(napi_has_property, toNapi(object), toNapi(name));
  }
  bool hasProperty(const jsi::Object &object, const jsi::String &name) override {
    return hasProperty(object, createPropNameIDFromString(name));
  }
  void setPropertyValue(
      const jsi::Object &object, const jsi::PropNameID &name, const jsi::Value &value) override {
    checkStatus(napi_set_property(env_, toNapi(object), toNapi(name), toNapi(value)));
  }
  void setPropertyValue(
      const jsi::Object &object, const jsi::String &name, const jsi::Value &value) override {
    setPropertyValue(object, createPropNameIDFromString(name), value);
  }
  jsi::Array getPropertyNames(const jsi::Object &object) override {
    return createWith<jsi::Object>(napi_get_property_names, toNapi(object)).getArray(*this);
  }

  bool isArray(const jsi::Object &object) const override {
    return getResult<bool>(napi_is_array, toNapi(object));
  }
  bool isArrayBuffer(const jsi::Object &object) const override {
    return getResult<bool>(napi_is_arraybuffer, toNapi(object));
  }
  bool isFunction(const jsi::Object &object) const override {
    return getResult<napi_valuetype>(napi_typeof, toNapi(object)) == napi_function;
  }

  jsi::Array createArray(size_t length) override {
    return createWith<jsi::Object>(napi_create_array_with_length, length).getArray(*this);
  }
  size_t size(const jsi::Array &array) override {
    return getResult<uint32_t>(napi_get_array_length, toNapi(array));
  }
  jsi::Value getValueAtIndex(const jsi::Array &array, size_t index) override {
    return toJsi(getResult<napi_value>(napi_get_element, toNapi(array), uint32_t(index)));
  }
  void setValueAtIndexImpl(
      const jsi::Array &array, size_t index, const jsi::Value &value) override {
    checkStatus(napi_set_element(env_, toNapi(array), index, toNapi(value)));
  }

  jsi::ArrayBuffer createArrayBuffer(std::shared_ptr<jsi::MutableBuffer> buffer) override {
    using Owner = std::shared_ptr<jsi::MutableBuffer>;
    napi_finalize deleteOwner = [](napi_env, void *, void *owner) {
      delete static_cast<Owner *>(owner);
    };
    return createWith<jsi::Object>(
               napi_create_external_arraybuffer, buffer->data(), buffer->size(), deleteOwner,
               new Owner(buffer))
        .getArrayBuffer(*this);
  }
  size_t size(const jsi::ArrayBuffer &buffer) override {
    return getResult<size_t>(napi_get_arraybuffer_info, toNapi(buffer), nullptr);
  }
  uint8_t *data(const jsi::ArrayBuffer &buffer) override {
    void *bytes;
    checkStatus(napi_get_arraybuffer_info(env_, toNapi(buffer), &bytes, nullptr));
    return static_cast<uint8_t *>(bytes);
  }

  jsi::Function createFunctionFromHostFunction(
      const jsi::PropNameID &name, unsigned, jsi::HostFunctionType function) override {
    auto *record = new FunctionRecord{*this, std::move(function)};
    auto result = getResult<napi_value>(
        napi_create_function, utf8(name).c_str(), NAPI_AUTO_LENGTH, handleHostCall, record);
    napi_add_finalizer(
        env_, result, record,
        [](napi_env, void *data, void *) { delete static_cast<FunctionRecord *>(data); }, nullptr,
        nullptr);
    return make<jsi::Object>(new ObjectValue(*this, result)).getFunction(*this);
  }
  jsi::Value call(
      const jsi::Function &function, const jsi::Value &receiver, const jsi::Value *arguments,
      size_t count) override {
    return toJsi(getResult<napi_value>(
        napi_call_function, toNapi(receiver), toNapi(function), count,
        toNapi(arguments, count).data()));
  }
  jsi::Value callAsConstructor(
      const jsi::Function &function, const jsi::Value *arguments, size_t count) override {
    return toJsi(getResult<napi_value>(
        napi_new_instance, toNapi(function), count, toNapi(arguments, count).data()));
  }
  bool strictEquals(const jsi::String &first, const jsi::String &second) const override {
    return getText(getPointerValue(first)) == getText(getPointerValue(second));
  }
  bool strictEquals(const jsi::Object &first, const jsi::Object &second) const override {
    return getResult<bool>(napi_strict_equals, toNapi(first), toNapi(second));
  }
  bool instanceOf(const jsi::Object &object, const jsi::Function &constructor) override {
    return getResult<bool>(napi_instanceof, toNapi(object), toNapi(constructor));
  }

 private:
  static constexpr size_t MAX_ARGUMENT_COUNT = 8;

  /// A string or a property name. Node 20 cannot hold a reference to a primitive.
  struct TextValue : PointerValue {
    std::string text;
    explicit TextValue(std::string text) : text(std::move(text)) {}
    void invalidate() noexcept override { delete this; }
  };
  struct ObjectValue : PointerValue {
    NodeApiRuntime &runtime;
    napi_ref reference;
    ObjectValue(NodeApiRuntime &runtime, napi_value value)
        : runtime(runtime),
          reference(runtime.getResult<napi_ref>(napi_create_reference, value, 1u)) {}
    void invalidate() noexcept override {
      if (std::this_thread::get_id() == runtime.threadId_) {
        napi_delete_reference(runtime.env_, reference);
      } else {
        runtime.enqueueTask(std::bind_front(napi_delete_reference, runtime.env_, reference));
      }
      delete this;
    }
  };
  struct HostRecord {
    std::shared_ptr<jsi::HostObject> hostObject;
    int64_t externalByteCount = 0;
  };
  struct FunctionRecord {
    NodeApiRuntime &runtime;
    jsi::HostFunctionType function;
  };
  struct CallInfo {
    size_t count = MAX_ARGUMENT_COUNT;
    napi_value arguments[MAX_ARGUMENT_COUNT], receiver;
    void *data;
    CallInfo(napi_env env, napi_callback_info info) {
      napi_get_cb_info(env, info, &count, arguments, &receiver, &data);
    }
  };

  void checkStatus(napi_status status) const {
    if (status == napi_ok) return;
    auto &runtime = const_cast<NodeApiRuntime &>(*this);
    bool isPending = false;
    napi_is_exception_pending(env_, &isPending);
    if (isPending)
      throw jsi::JSError(
          runtime, runtime.toJsi(getResult<napi_value>(napi_get_and_clear_last_exception)));
    throw jsi::JSINativeException("Node-API call failed with status " + std::to_string(status));
  }
  /// Calls a Node-API function whose last parameter is its result.
  template <class Result, class Function, class... Arguments>
  Result getResult(Function function, Arguments... arguments) const {
    Result result;
    checkStatus(function(env_, arguments..., &result));
    return result;
  }
  template <class Result, class Function, class... Arguments>
  Result createWith(Function function, Arguments... arguments) {
    return make<Result>(new ObjectValue(*this, getResult<napi_value>(function, arguments...)));
  }
  static const std::string &getText(const PointerValue *value) {
    return static_cast<const TextValue *>(value)->text;
  }
  HostRecord *findHostRecord(napi_value value) const {
    void *record = nullptr;
    return napi_unwrap(env_, value, &record) == napi_ok ? static_cast<HostRecord *>(record)
                                                        : nullptr;
  }
  std::string readString(napi_value value) const {
    std::string text(
        getResult<size_t>(napi_get_value_string_utf8, value, nullptr, size_t{0}), '\0');
    getResult<size_t>(napi_get_value_string_utf8, value, text.data(), text.size() + 1);
    return text;
  }
  napi_value toNapi(const PointerValue *value) const {
    if (auto *object = dynamic_cast<const ObjectValue *>(value))
      return getResult<napi_value>(napi_get_reference_value, object->reference);
    return getResult<napi_value>(
        napi_create_string_utf8, getText(value).data(), getText(value).size());
  }
  napi_value toNapi(const jsi::Value &value) const {
    if (value.isUndefined()) return getResult<napi_value>(napi_get_undefined);
    if (value.isNull()) return getResult<napi_value>(napi_get_null);
    if (value.isBool()) return getResult<napi_value>(napi_get_boolean, value.getBool());
    if (value.isNumber()) return getResult<napi_value>(napi_create_double, value.getNumber());
    return toNapi(getPointerValue(value));
  }
  std::vector<napi_value> toNapi(const jsi::Value *values, size_t count) const {
    std::vector<napi_value> results;
    for (size_t index = 0; index < count; index++) results.push_back(toNapi(values[index]));
    return results;
  }
  jsi::Value toJsi(napi_value value) {
    switch (getResult<napi_valuetype>(napi_typeof, value)) {
      case napi_null:
        return jsi::Value::null();
      case napi_boolean:
        return getResult<bool>(napi_get_value_bool, value);
      case napi_number:
        return getResult<double>(napi_get_value_double, value);
      case napi_string:
        return make<jsi::String>(new TextValue(readString(value)));
      case napi_object:
      case napi_function:
        return make<jsi::Object>(new ObjectValue(*this, value));
      default:
        return jsi::Value::undefined();
    }
  }

  static napi_value handleHostCall(napi_env env, napi_callback_info info) {
    CallInfo call(env, info);
    auto &[runtime, function] = *static_cast<FunctionRecord *>(call.data);
    return runtime.runGuarded([&] {
      jsi::Value arguments[MAX_ARGUMENT_COUNT];
      size_t count = std::min(call.count, MAX_ARGUMENT_COUNT);
      for (size_t index = 0; index < count; index++)
        arguments[index] = runtime.toJsi(call.arguments[index]);
      return function(runtime, runtime.toJsi(call.receiver), arguments, count);
    });
  }
  /// Proxy trap get(target, key, receiver).
  static napi_value handleGetTrap(napi_env env, napi_callback_info info) {
    CallInfo call(env, info);
    auto &runtime = *static_cast<NodeApiRuntime *>(call.data);
    return runtime.runGuarded([&] {
      if (runtime.getResult<napi_valuetype>(napi_typeof, call.arguments[1]) != napi_string)
        return jsi::Value::undefined();
      return runtime.findHostRecord(call.arguments[2])
          ->hostObject->get(
              runtime, jsi::PropNameID::forUtf8(runtime, runtime.readString(call.arguments[1])));
    });
  }
  /// Proxy trap has(target, key). jsi::HostObject has no such query, so every key is present.
  static napi_value handleHasTrap(napi_env env, napi_callback_info) {
    napi_value result;
    napi_get_boolean(env, true, &result);
    return result;
  }
  /// Proxy trap set(target, key, value, receiver).
  static napi_value handleSetTrap(napi_env env, napi_callback_info info) {
    CallInfo call(env, info);
    auto &runtime = *static_cast<NodeApiRuntime *>(call.data);
    return runtime.runGuarded([&] {
      runtime.findHostRecord(call.arguments[3])
          ->hostObject->set(
              runtime, jsi::PropNameID::forUtf8(runtime, runtime.readString(call.arguments[1])),
              runtime.toJsi(call.arguments[2]));
      return jsi::Value(true);
    });
  }

  napi_env env_;
  std::thread::id threadId_;
  JsThreadQueue queue_;
  napi_ref proxyHandler_, proxyConstructor_;
};
