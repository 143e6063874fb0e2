// The methods of jsi::Runtime that react-native-audio-api never calls. Each one throws.
#pragma once

#include <jsi/jsi.h>

namespace jsi = facebook::jsi;

#define UNSUPPORTED override { throw jsi::JSINativeException(std::string("NodeApiRuntime lacks ") + __func__); }

class PartialRuntime : public jsi::Runtime {
 public:
  jsi::Value evaluateJavaScript(const std::shared_ptr<const jsi::Buffer> &, const std::string &) UNSUPPORTED
  std::shared_ptr<const jsi::PreparedJavaScript> prepareJavaScript(const std::shared_ptr<const jsi::Buffer> &, std::string) UNSUPPORTED
  jsi::Value evaluatePreparedJavaScript(const std::shared_ptr<const jsi::PreparedJavaScript> &) UNSUPPORTED
  void queueMicrotask(const jsi::Function &) UNSUPPORTED
  bool drainMicrotasks(int) UNSUPPORTED
  PointerValue *cloneSymbol(const PointerValue *) UNSUPPORTED
  PointerValue *cloneBigInt(const PointerValue *) UNSUPPORTED
  jsi::PropNameID createPropNameIDFromSymbol(const jsi::Symbol &) UNSUPPORTED
  std::string symbolToString(const jsi::Symbol &) UNSUPPORTED
  jsi::BigInt createBigIntFromInt64(int64_t) UNSUPPORTED
  jsi::BigInt createBigIntFromUint64(uint64_t) UNSUPPORTED
  bool bigintIsInt64(const jsi::BigInt &) UNSUPPORTED
  bool bigintIsUint64(const jsi::BigInt &) UNSUPPORTED
  uint64_t truncate(const jsi::BigInt &) UNSUPPORTED
  jsi::String bigintToString(const jsi::BigInt &, int) UNSUPPORTED
  jsi::HostFunctionType &getHostFunction(const jsi::Function &) UNSUPPORTED
  bool isHostFunction(const jsi::Function &) const UNSUPPORTED
  bool hasNativeState(const jsi::Object &) UNSUPPORTED
  std::shared_ptr<jsi::NativeState> getNativeState(const jsi::Object &) UNSUPPORTED
  void setNativeState(const jsi::Object &, std::shared_ptr<jsi::NativeState>) UNSUPPORTED
  jsi::WeakObject createWeakObject(const jsi::Object &) UNSUPPORTED
  jsi::Value lockWeakObject(const jsi::WeakObject &) UNSUPPORTED
  bool strictEquals(const jsi::Symbol &, const jsi::Symbol &) const UNSUPPORTED
  bool strictEquals(const jsi::BigInt &, const jsi::BigInt &) const UNSUPPORTED
};

#undef UNSUPPORTED
